import type { QueryContext } from '../context';
import { refreshFigures } from './figures-cache';
import { readBusiness } from './read';
import type { TypedRecord } from './row';
import { refreshStockLevel } from './stock-cache';

const DOCUMENTS_AT_ONCE = 1000;

async function everyDocumentId({ db }: QueryContext): Promise<string[]> {
  const rows = await db.selectFrom('records').select('id').where('type', '=', 'documents').execute();
  return rows.map(({ id }) => id);
}

/** Runs a write of records that no command has vetted, then derives afresh all that rests on them. */
export async function withFreshCaches(
  context: QueryContext,
  records: readonly TypedRecord[],
  write: () => Promise<void>,
): Promise<void> {
  const before = await readBusiness(context);
  await write();

  const documents = new Set<string>();
  const items = new Set<string>();
  let currency = before?.currency;
  for (const { type, record } of records) {
    if (type === 'documents') documents.add(record.id);
    else if (type === 'payments') documents.add(record.documentId);
    else if (type === 'stockItems') items.add(record.id);
    else if (type === 'stockMoves') items.add(record.stockItemId);
    else if (type === 'businesses') currency = record.deletedAt === undefined ? record.currency : undefined;
  }
  if (items.size > 0) await refreshStockLevel(context, ...items);

  // The currency decides the rounding, so documents that came before the business have waited for it.
  if (currency === undefined) return;
  const ids = currency === before?.currency ? [...documents] : await everyDocumentId(context);
  for (let start = 0; start < ids.length; start += DOCUMENTS_AT_ONCE) {
    await refreshFigures(context, ...ids.slice(start, start + DOCUMENTS_AT_ONCE));
  }
}
