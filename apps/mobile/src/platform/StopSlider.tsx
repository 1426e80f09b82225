import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, usePalette } from '@/theme';

export interface StopSliderProps {
  label: string;
  /** The values that the thumb can rest on, evenly spaced along the track. */
  stops: string[];
  /** Said after a stop, such as "percent". */
  unit: string;
  position: number;
  onChange: (position: number) => void;
}

export function StopSlider({ label, stops, unit, position, onChange }: StopSliderProps): ReactElement {
  const palette = usePalette();
  return (
    <Slider
      tapToSeek
      accessibilityLabel={label}
      accessibilityIncrements={stops}
      accessibilityUnits={unit}
      maximumValue={stops.length - 1}
      step={1}
      value={position}
      onValueChange={(value) => onChange(Math.round(value))}
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.outline}
      thumbTintColor={palette.accent}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: size.touch } });
