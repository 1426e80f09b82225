import { counts, type Statement, toMoney } from '@baker/domain';
import type { QueryContext } from '../context';
import { putRows } from '../database/put-rows';
import type { DocumentFiguresTable, TakingsTable } from '../database/tables';
import { searchKey } from './search-key';
import { readSales } from './statements';

function figuresRow({ document, status, totals, figures, owed }: Statement): DocumentFiguresTable {
  return {
    id: document.id,
    kind: document.kind,
    number: document.number,
    numberKey: searchKey(document.number),
    clientId: document.clientId,
    status,
    issueDate: document.issueDate,
    dueDate: (document.kind === 'quote' ? document.validUntil : document.dueDate) ?? null,
    createdAt: document.createdAt,
    total: totals.total,
    paid: figures.paid,
    balance: figures.balance,
    owed,
    toRefund: figures.toRefund,
    depositDue: figures.depositDue,
    depositDueDate: document.deposit?.dueDate ?? null,
  };
}

function takingsRows({ document, ledger }: Statement): TakingsTable[] {
  return ledger.entries
    .filter((entry) => counts(entry) && entry.kind !== 'writeOff')
    .map((entry) => ({
      entryId: entry.id,
      documentId: document.id,
      paidOn: entry.paidOn,
      createdAt: entry.createdAt,
      method: entry.method ?? 'other',
      amount: entry.kind === 'payment' ? toMoney(entry.amount) : 0,
      tip: toMoney(entry.tip),
      refund: entry.kind === 'refund' ? toMoney(entry.amount) : 0,
    }));
}

/** Derives the cached rows of documents and their partners afresh. Call it after any write to them or their entries. */
export async function refreshFigures(context: QueryContext, ...documentIds: string[]): Promise<void> {
  const { db } = context;
  const sales = await readSales(context, documentIds);
  const ids = sales.flatMap((sale) => sale.ids);
  await db.deleteFrom('documentFigures').where('id', 'in', ids).execute();
  await db.deleteFrom('takings').where('documentId', 'in', ids).execute();

  const shown = sales
    .flatMap(({ quote, invoice }) => [quote, invoice])
    .filter((statement) => statement !== undefined);
  const holders = sales.flatMap(({ quote, invoice }) => invoice ?? quote ?? []);
  await putRows(db, 'documentFigures', shown.map(figuresRow));
  await putRows(db, 'takings', holders.flatMap(takingsRows));
}
