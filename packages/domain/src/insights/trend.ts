import { type Day, type DayRange, daysBetween, periodAround, plusDays } from '../day';
import type { Money } from '../numbers/money';

export type TrendStep = 'day' | 'week' | 'month' | 'year';

export interface TrendPoint extends DayRange {
  amount: Money;
}

export interface Trend {
  step: TrendStep;
  /** At least one. They follow each other without a gap. */
  points: TrendPoint[];
}

function stepFor({ from, to }: DayRange): TrendStep {
  const days = daysBetween(from, to) + 1;
  if (days <= 45) return 'day';
  if (days <= 120) return 'week';
  return days <= 4 * 366 ? 'month' : 'year';
}

function lastDayOf(step: TrendStep, from: Day): Day {
  if (step === 'day') return from;
  return step === 'week' ? plusDays(from, 6) : periodAround(from, step).to;
}

const earlier = (first: Day, second: Day): Day => (first < second ? first : second);
const later = (first: Day, second: Day): Day => (first > second ? first : second);

/**
 * Gathers the days' revenue, given in order, into few enough points to read. The line stops at today, since
 * days to come would look like a fall, unless a phone in another time zone has already dated a payment later.
 */
export function revenueTrend(
  days: readonly { day: Day; amount: Money }[],
  range: DayRange,
  today: Day,
): Trend {
  const end = earlier(range.to, later(today, days.at(-1)?.day ?? range.from));
  const step = stepFor({ from: range.from, to: end });
  const points: TrendPoint[] = [];
  let next = 0;
  for (let from = range.from; from <= end;) {
    const to = earlier(lastDayOf(step, from), end);
    let amount = 0;
    for (let each = days[next]; each && each.day <= to; each = days[(next += 1)]) amount += each.amount;
    points.push({ from, to, amount });
    from = plusDays(to, 1);
  }
  return { step, points };
}
