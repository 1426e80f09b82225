import type { Formatter } from '@baker/domain';
import type { Dashboard } from '@baker/store';
import type { IconName } from '@/components/Icon';
import { countOf, dotted } from '@/components/words';

export interface Tile {
  opens: 'owed' | 'payments' | 'quotes' | 'lowStock';
  icon: IconName;
  label: string;
  value: string;
  detail: string;
  needsAttention: boolean;
}

export function greeting(hour: number): string {
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function tiles(dashboard: Dashboard, lowStock: number, { money }: Formatter): Tile[] {
  const { pending, overdue, openQuotes, revenueThisMonth, tipsThisMonth } = dashboard;
  return [
    {
      opens: 'owed',
      icon: 'hourglass-outline',
      label: 'Pending invoices',
      value: money(pending.amount),
      detail: dotted(`${pending.count} open`, overdue.count > 0 && `${overdue.count} overdue`),
      needsAttention: overdue.count > 0,
    },
    {
      opens: 'payments',
      icon: 'wallet-outline',
      label: 'Revenue this month',
      value: money(revenueThisMonth),
      detail: tipsThisMonth > 0 ? `Plus ${money(tipsThisMonth)} in tips` : 'Payments less refunds',
      needsAttention: false,
    },
    {
      opens: 'quotes',
      icon: 'pricetag-outline',
      label: 'Open quotes',
      value: money(openQuotes.amount),
      detail: countOf(openQuotes.count, 'quote'),
      needsAttention: false,
    },
    {
      opens: 'lowStock',
      icon: 'basket-outline',
      label: 'Low stock',
      value: String(lowStock),
      detail: lowStock > 0 ? 'Time to shop' : 'Nothing to buy',
      needsAttention: lowStock > 0,
    },
  ];
}
