import type { Client, Money } from '@baker/domain';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { QueryContext } from '../context';
import type { Tables } from '../database/tables';
import { byName, type NameSearch } from '../records/read';
import { sumOf } from './sql';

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

async function accounts(records: SelectQueryBuilder<Tables, 'records', object>): Promise<ClientAccount[]> {
  const rows = await records
    .select([
      'body',
      clientSum('owed').as('owed'),
      clientSum('paid').as('spent'),
      clientSum('toRefund').as('toRefund'),
    ])
    .execute();
  return rows.map(({ body, ...sums }) => ({ client: JSON.parse(body) as Client, ...sums }));
}

export function clients(context: QueryContext, wanted: NameSearch): Promise<ClientAccount[]> {
  return accounts(byName(context, 'clients', wanted));
}

export async function client({ db }: QueryContext, id: string): Promise<ClientAccount | null> {
  return (
    (await accounts(db.selectFrom('records').where('type', '=', 'clients').where('id', '=', id)))[0] ?? null
  );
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
