import type { SelectQueryBuilder } from 'kysely';
import type { QueryContext } from '../context';
import type { DocumentFiguresTable, Tables } from '../database/tables';
import { clientNameOf, ZERO } from '../queries/sql';

export interface DocumentRow extends DocumentFiguresTable {
  clientName: string;
}

export function documentRows({
  db,
}: QueryContext): SelectQueryBuilder<Tables, 'documentFigures', DocumentRow> {
  return db
    .selectFrom('documentFigures')
    .selectAll()
    .select(clientNameOf('documentFigures.clientId').as('clientName'));
}

/** Narrows a query to the invoices with a balance, earliest due first. */
export function earliestDueFirst<Row>(
  query: SelectQueryBuilder<Tables, 'documentFigures', Row>,
): SelectQueryBuilder<Tables, 'documentFigures', Row> {
  return query
    .where('owed', '>', ZERO)
    .orderBy('dueDate', (order) => order.asc().nullsLast())
    .orderBy('createdAt');
}
