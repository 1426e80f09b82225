import type { Business, Client, Day, DocumentKind, DocumentStatus, Order, Statement } from '@baker/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { QueryContext } from '../context';
import type { DocumentFiguresTable, Tables } from '../database/tables';
import { readRecord } from '../records/read';
import { contains } from '../records/search-key';
import { readSale, statementIn } from '../records/statements';
import { clientNameOf, UNKNOWN_CLIENT, ZERO } from './sql';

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

export interface DocumentSearch {
  kind?: DocumentKind;
  clientId?: string;
  status?: DocumentStatus;
  /** Only those with a balance that was due before this day. */
  overdueOn?: Day;
  toRefund?: boolean;
  depositDue?: boolean;
  /** Part of a number or of a client's name. */
  search?: string;
  limit: number;
}

/** Newest first. */
export function documents(context: QueryContext, wanted: DocumentSearch): Promise<DocumentRow[]> {
  const { kind, clientId, status, overdueOn, toRefund, depositDue, search, limit } = wanted;
  let query = documentRows(context);
  if (kind) query = query.where('kind', '=', kind);
  if (clientId) query = query.where('clientId', '=', clientId);
  if (status) query = query.where('status', '=', status);
  if (overdueOn) query = query.where('owed', '>', ZERO).where('dueDate', '<', overdueOn);
  if (toRefund) query = query.where('toRefund', '>', ZERO);
  if (depositDue) query = query.where('depositDue', '>', ZERO);
  if (search) {
    const named = context.db
      .selectFrom('records')
      .select('id')
      .where('type', '=', 'clients')
      .where('nameKey', 'is not', null)
      .where(contains('nameKey', search));
    query = query.where((row) => row.or([contains('numberKey', search), row('clientId', 'in', named)]));
  }
  return query.orderBy('issueDate', 'desc').orderBy('createdAt', 'desc').limit(limit).execute();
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

export function openInvoices(
  context: QueryContext,
  { clientId, limit }: { clientId?: string; limit?: number },
): Promise<DocumentRow[]> {
  let query = earliestDueFirst(documentRows(context));
  if (clientId) query = query.where('clientId', '=', clientId);
  if (limit) query = query.limit(limit);
  return query.execute();
}

export interface DocumentDetail {
  statement: Statement;
  business: Business;
  client: Client;
  /** The quote that an invoice came from, or the invoice that a quote became. */
  partner?: Statement;
  /** Absent too when it has been deleted, or has not reached this phone. */
  order?: Order;
}

export async function document(context: QueryContext, id: string): Promise<DocumentDetail | null> {
  const sale = await readSale(context, id);
  const statement = statementIn(sale, id);
  if (!statement) return null;
  const { clientId, orderId, createdAt } = statement.document;
  const order = orderId === undefined ? undefined : await readRecord(context, 'orders', orderId);
  return {
    statement,
    business: sale.business,
    client: (await readRecord(context, 'clients', clientId)) ?? {
      id: clientId,
      name: UNKNOWN_CLIENT,
      createdAt,
    },
    partner: statement === sale.quote ? sale.invoice : sale.quote,
    order: order?.deletedAt === undefined ? order : undefined,
  };
}
