import Fraction from 'fraction.js';

export type Exact = Fraction;

/** Reads stored text ("12.5", "9/4") or a whole number. */
export function exact(value: string | number): Exact {
  return new Fraction(value);
}

export function sumExact(values: readonly Exact[]): Exact {
  return values.reduce((sum, value) => sum.add(value), exact(0));
}

export function percentOf(value: Exact, percent: string): Exact {
  return value.mul(percent).div(100);
}

/** The value in whole units of 10^-decimals. A half goes away from zero. */
export function roundScaled(value: Exact, decimals: number): bigint {
  const scaled = value.n * BigInt(`1${'0'.repeat(decimals)}`);
  return value.s * ((scaled * 2n + value.d) / (value.d * 2n));
}

export function fixedText(value: Exact, decimals: number): string {
  const scaled = roundScaled(value, decimals);
  const digits = (scaled < 0n ? -scaled : scaled).toString().padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  return `${scaled < 0n ? '-' : ''}${digits.slice(0, point)}${decimals > 0 ? '.' : ''}${digits.slice(point)}`;
}

/** Like `fixedText`, without trailing zeros. */
export function trimmedText(value: Exact, mostDecimals: number): string {
  return exact(fixedText(value, mostDecimals)).toString();
}

/** A part as a percentage of its whole, to 1 decimal. */
export function percentText(part: Exact, whole: Exact | number): string {
  return fixedText(part.mul(100).div(whole), 1);
}
