import type { DayRange, Money, PaymentMethod, TakingsRow } from '@baker/domain';
import type { QueryContext } from '../context';
import { clientNameOf, sumOf, takingsIn, ZERO } from './sql';

export interface TakingsTotals {
  payments: Money;
  refunds: Money;
  tips: Money;
  /** Payments less refunds. Tips are apart. */
  revenue: Money;
}

export async function takingsTotals(context: QueryContext, range: DayRange): Promise<TakingsTotals> {
  const sums = await takingsIn(context, range)
    .select([sumOf('amount').as('payments'), sumOf('refund').as('refunds'), sumOf('tip').as('tips')])
    .executeTakeFirstOrThrow();
  return { ...sums, revenue: sums.payments - sums.refunds };
}

/** Payments and refunds in a range of days, newest first. */
export function takings(
  context: QueryContext,
  { limit, ...range }: DayRange & { limit?: number },
): Promise<TakingsRow[]> {
  const query = takingsIn(context, range)
    .innerJoin('documentFigures', 'documentFigures.id', 'takings.documentId')
    .select(['entryId', 'documentId', 'number', 'paidOn', 'method', 'amount', 'tip', 'refund'])
    .select(clientNameOf('documentFigures.clientId').as('clientName'))
    .orderBy('paidOn', 'desc')
    .orderBy('takings.createdAt', 'desc');
  return (limit ? query.limit(limit) : query).execute();
}

export async function lastMethod({ db }: QueryContext): Promise<PaymentMethod> {
  const latest = await db
    .selectFrom('takings')
    .select('method')
    .where('amount', '>', ZERO)
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.method ?? 'cash';
}
