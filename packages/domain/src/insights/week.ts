import { type Day, type DayRange, noonOf, plusDays } from '../day';

/** `weekStartsOn` is 0 for Sunday. */
export function weekAround(day: Day, weekStartsOn: number): DayRange {
  const from = plusDays(day, -((noonOf(day).getDay() - weekStartsOn + 7) % 7));
  return { from, to: plusDays(from, 6) };
}
