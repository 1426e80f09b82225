import type { ReactElement } from 'react';
import { size, usePalette, useScheme } from '@/theme';
import type { StopSliderProps } from './StopSlider';

/** The library's web slider cannot be focused or moved by a keyboard. The browser's own can. */
export function StopSlider({ label, stops, unit, position, onChange }: StopSliderProps): ReactElement {
  const { accent } = usePalette();
  const colorScheme = useScheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={`${stops[position]} ${unit}`}
      max={stops.length - 1}
      value={position}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{ width: '100%', height: size.touch, margin: 0, accentColor: accent, colorScheme }}
    />
  );
}
