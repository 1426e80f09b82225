import { type Day, type Money, periodAround } from '@baker/domain';
import { sql } from 'kysely';
import type { QueryContext } from '../context';
import { type DocumentRow, documents, openInvoices } from './documents';
import { sumOf, ZERO } from './sql';
import { takingsTotals } from './takings';

export interface Tally {
  count: number;
  amount: Money;
}

export interface Dashboard {
  pending: Tally;
  overdue: Tally;
  openQuotes: Tally;
  revenueThisMonth: Money;
  tipsThisMonth: Money;
  /** The open invoices that are due first. */
  waiting: DocumentRow[];
  toRefund: DocumentRow[];
  /** Accepted quotes whose deposit has not all come. They are not owed, but they need chasing. */
  depositsAwaited: DocumentRow[];
}

const LISTED = 5;

export async function dashboard(context: QueryContext, today: Day): Promise<Dashboard> {
  const counted = context.db.selectFrom('documentFigures').select(sql<number>`count(*)`.as('count'));
  const owing = counted.select(sumOf('owed').as('amount')).where('owed', '>', ZERO);
  const month = await takingsTotals(context, periodAround(today, 'month'));
  return {
    pending: await owing.executeTakeFirstOrThrow(),
    overdue: await owing.where('dueDate', '<', today).executeTakeFirstOrThrow(),
    openQuotes: await counted
      .select(sumOf('total').as('amount'))
      .where('kind', '=', 'quote')
      .where('status', 'in', ['draft', 'sent', 'accepted'])
      .executeTakeFirstOrThrow(),
    revenueThisMonth: month.revenue,
    tipsThisMonth: month.tips,
    waiting: await openInvoices(context, { limit: LISTED }),
    toRefund: await documents(context, { toRefund: true, limit: LISTED }),
    depositsAwaited: await documents(context, {
      kind: 'quote',
      status: 'accepted',
      depositDue: true,
      limit: LISTED,
    }),
  };
}
