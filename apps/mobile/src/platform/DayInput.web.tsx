import type { ReactElement } from 'react';
import { font, radius, size, space, typeScale, usePalette, useScheme } from '@/theme';
import type { DayInputProps } from './DayInput';

export function DayInput({ mode = 'date', label, value, invalid, onChange }: DayInputProps): ReactElement {
  const palette = usePalette();
  const colorScheme = useScheme();
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: size.control,
        padding: `0 ${space.sm}px 0 ${space.md}px`,
        border: `1px solid ${invalid ? palette.bad : palette.outline}`,
        borderRadius: radius.lg,
        background: palette.card,
        color: palette.text,
        colorScheme,
        fontFamily: font.regular,
        fontSize: typeScale.input.fontSize,
      }}
    />
  );
}
