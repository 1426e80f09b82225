import { counts, type Statement, toMoney } from '@baker/domain';
import type { QueryContext } from '../context';
import type { DocumentFiguresTable, TakingsTable } from '../database/tables';
import { searchKey } from './search-key';
import { readSale } from './statements';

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

/** Derives the cached rows of a document and its partner afresh. Call it after any write to them or their entries. */
export async function refreshFigures(context: QueryContext, documentId: string): Promise<void> {
  const { db } = context;
  const { ids, quote, invoice } = await readSale(context, documentId);
  await db.deleteFrom('documentFigures').where('id', 'in', ids).execute();
  await db.deleteFrom('takings').where('documentId', 'in', ids).execute();

  const holder = invoice ?? quote;
  if (!holder) return;
  const shown = [quote, invoice].filter((statement) => statement !== undefined);
  await db.insertInto('documentFigures').values(shown.map(figuresRow)).execute();
  const takings = takingsRows(holder);
  if (takings.length > 0) await db.insertInto('takings').values(takings).execute();
}
