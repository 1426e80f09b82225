import type { Money } from '../numbers/money';

export interface AxisMark {
  amount: Money;
  /** Short, such as "1500" or "20k". */
  label: string;
}

const MOST_GAPS = 4;
const WHOLE_UNIT: Money = 100;
const SCALES = [
  { suffix: 'B', size: 1_000_000_000_00 },
  { suffix: 'M', size: 1_000_000_00 },
  { suffix: 'k', size: 1_000_00 },
];

function roundGap(span: Money): Money {
  for (let power = WHOLE_UNIT; ; power *= 10) {
    const gap = [power, 2 * power, 5 * power].find((each) => each * MOST_GAPS >= span);
    if (gap !== undefined) return gap;
  }
}

/** Two or more round marks, lowest first, that take in 0 and every amount. */
export function axisMarks(amounts: readonly Money[]): AxisMark[] {
  const [lowest, highest] = [Math.min(0, ...amounts), Math.max(0, ...amounts)];
  const gap = roundGap(highest - lowest);
  const { suffix, size } = SCALES.find((scale) => gap >= scale.size) ?? { suffix: '', size: WHOLE_UNIT };
  const first = Math.floor(lowest / gap);
  const last = Math.max(Math.ceil(highest / gap), first + 1);
  return Array.from({ length: last - first + 1 }, (_mark, position) => {
    const amount = (first + position) * gap;
    return { amount, label: amount === 0 ? '0' : `${amount / size}${suffix}` };
  });
}
