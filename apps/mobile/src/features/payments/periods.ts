import { type Day, type DayRange, periodAround, periodBefore } from '@baker/domain';

export const PERIODS = [
  { value: 'thisMonth', label: 'This month', range: (today) => periodAround(today, 'month') },
  { value: 'lastMonth', label: 'Last month', range: (today) => periodBefore(today, 'month') },
  { value: 'custom', label: 'Choose dates', range: undefined },
  { value: 'thisQuarter', label: 'This quarter', range: (today) => periodAround(today, 'quarter') },
  { value: 'lastQuarter', label: 'Last quarter', range: (today) => periodBefore(today, 'quarter') },
  { value: 'thisYear', label: 'This year', range: (today) => periodAround(today, 'year') },
  { value: 'lastYear', label: 'Last year', range: (today) => periodBefore(today, 'year') },
] as const satisfies { value: string; label: string; range: ((today: Day) => DayRange) | undefined }[];

export type Period = (typeof PERIODS)[number]['value'];
