import {
  axisMarks,
  type Day,
  type Formatter,
  type Trend,
  type TrendPoint,
  type TrendStep,
} from '@baker/domain';
import { space, typeScale } from '@/theme';

export const CHART_HEIGHT = 190;
export const LABEL_SIZE = typeScale.caption.fontSize;
// SVG text cannot be measured before it is drawn. No letter of a label is wider than this on average.
const LETTER_WIDTH = 0.62 * LABEL_SIZE;
const [TOP, BOTTOM] = [space.md, CHART_HEIGHT - space.xl - space.xs];

export interface ChartLayout {
  left: number;
  right: number;
  amounts: { label: string; y: number; isZero: boolean }[];
  days: { label: string; x: number; anchor: 'start' | 'middle' | 'end' }[];
  dots: { x: number; y: number }[];
}

function shortLabel(step: TrendStep, day: Day, format: Formatter): string {
  if (step === 'year') return day.slice(0, 4);
  return step === 'month' ? format.shortMonth(day) : format.dayAndMonth(day);
}

export function pointName(step: TrendStep, { from, to }: TrendPoint, format: Formatter): string {
  const first = shortLabel(step, from, format);
  return step === 'week' && from !== to ? `${first} to ${format.dayAndMonth(to)}` : first;
}

/** What the line shows, for someone who cannot see it. */
export function describeTrend({ step, points }: Trend, format: Formatter): string {
  const say = (point: TrendPoint): string =>
    `${format.money(point.amount)}, ${pointName(step, point, format)}`;
  const highest = points.reduce((best, point) => (point.amount > best.amount ? point : best));
  const lowest = points.reduce((worst, point) => (point.amount < worst.amount ? point : worst));
  return highest === lowest
    ? `Revenue by ${step}: ${format.money(highest.amount)} throughout.`
    : `Revenue by ${step}. Highest: ${say(highest)}. Lowest: ${say(lowest)}.`;
}

export function chartLayout({ step, points }: Trend, width: number, format: Formatter): ChartLayout {
  const marks = axisMarks(points.map(({ amount }) => amount));
  const [lowest, highest] = [marks[0]?.amount ?? 0, marks.at(-1)?.amount ?? 1];
  const left = Math.max(...marks.map(({ label }) => label.length)) * LETTER_WIDTH + space.md;
  const right = width - space.xs;
  const last = points.length - 1;
  const xOf = (position: number): number => left + (right - left) * (last === 0 ? 1 / 2 : position / last);
  const yOf = (amount: number): number => BOTTOM - ((BOTTOM - TOP) * (amount - lowest)) / (highest - lowest);

  const labels = points.map(({ from }) => shortLabel(step, from, format));
  const widest = Math.max(...labels.map(({ length }) => length)) * LETTER_WIDTH;
  const middle = Math.floor(last / 2);
  // The first label reaches a whole width towards the middle one, which reaches half a width back.
  const middleFits = last === 0 || xOf(middle) - left > 1.5 * widest;
  const anchors = new Map<number, 'start' | 'middle' | 'end'>([
    [0, 'start'],
    [last, 'end'],
  ]);
  if (middleFits) anchors.set(middle, 'middle');

  return {
    left,
    right,
    amounts: marks.map(({ label, amount }) => ({ label, y: yOf(amount), isZero: amount === 0 })),
    days: [...anchors].map(([position, anchor]) => ({
      label: labels[position] ?? '',
      x: xOf(position),
      anchor,
    })),
    dots: points.map(({ amount }, position) => ({ x: xOf(position), y: yOf(amount) })),
  };
}
