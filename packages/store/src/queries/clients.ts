import type { Client, Money } from '@baker/domain';
import { type RawBuilder, sql } from 'kysely';
import type { QueryContext } from '../context';
import { contains, sumOf } from './sql';

export interface ClientAccount {
  client: Client;
  owed: Money;
  /** Payments less refunds, on quotes and void invoices too. */
  spent: Money;
  /** Never set against what other invoices owe. */
  toRefund: Money;
}

function clientSum(column: 'owed' | 'paid' | 'toRefund'): RawBuilder<Money> {
  return sql<Money>`(select ${sumOf(column)} from documentFigures where clientId = records.id)`;
}

async function accounts(
  { db }: QueryContext,
  wanted: { id: string } | { search: string; limit: number },
): Promise<ClientAccount[]> {
  const all = db
    .selectFrom('records')
    .select([
      'body',
      clientSum('owed').as('owed'),
      clientSum('paid').as('spent'),
      clientSum('toRefund').as('toRefund'),
    ])
    .where('type', '=', 'clients');
  const query =
    'id' in wanted
      ? all.where('id', '=', wanted.id)
      : all
          .where('nameKey', 'is not', null)
          .where('deletedAt', 'is', null)
          .where(contains('nameKey', wanted.search))
          .orderBy('nameKey')
          .limit(wanted.limit);
  return (await query.execute()).map(({ body, ...sums }) => ({
    client: JSON.parse(body) as Client,
    ...sums,
  }));
}

export function clients(
  context: QueryContext,
  wanted: { search: string; limit: number },
): Promise<ClientAccount[]> {
  return accounts(context, wanted);
}

export async function client(context: QueryContext, id: string): Promise<ClientAccount | null> {
  return (await accounts(context, { id }))[0] ?? null;
}

/** For a picker: every client who is not archived, and the one already chosen even if they are. */
export function clientNames(
  { db }: QueryContext,
  chosenId?: string,
): Promise<{ id: string; name: string }[]> {
  return db
    .selectFrom('records')
    .select(['id', 'name'])
    .$narrowType<{ name: string }>()
    .where('type', '=', 'clients')
    .where('nameKey', 'is not', null)
    .where((row) => row.or([row('deletedAt', 'is', null), row('id', '=', chosenId ?? '')]))
    .orderBy('nameKey')
    .execute();
}
