import { AGE_GROUPS, type AgeGroup, ageGroupOf, type Day, type Money, sumMoney } from '@baker/domain';
import type { DocumentRow } from '@baker/store';
import { duesOfRow } from './standing';

const GROUP_NAMES: Record<AgeGroup, string> = {
  over60: 'Over 60 days overdue',
  over30: '31 to 60 days overdue',
  late: '1 to 30 days overdue',
  depositLate: 'Deposit overdue',
  thisWeek: 'Due within 7 days',
  later: 'Due later',
};

export type OwedItem =
  | { type: 'group'; id: AgeGroup; name: string; total: Money }
  | { type: 'invoice'; id: string; row: DocumentRow };

export function totalOwed(rows: readonly DocumentRow[]): Money {
  return sumMoney(rows.map(({ owed }) => owed));
}

/** Each age group that has invoices, followed by its invoices. */
export function owedItems(rows: readonly DocumentRow[], today: Day): OwedItem[] {
  const groups = rows.map((row) => ageGroupOf(duesOfRow(row), today));
  return AGE_GROUPS.flatMap((group): OwedItem[] => {
    const members = rows.filter((_row, position) => groups[position] === group);
    if (members.length === 0) return [];
    return [
      { type: 'group', id: group, name: GROUP_NAMES[group], total: totalOwed(members) },
      ...members.map((row) => ({ type: 'invoice' as const, id: row.id, row })),
    ];
  });
}
