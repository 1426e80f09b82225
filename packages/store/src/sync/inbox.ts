import type { PullAnswer, SentRecord } from '@baker/domain';
import { sql } from 'kysely';
import type { CommandContext, QueryContext } from '../context';
import { putRows } from '../database/put-rows';
import type { RecordsTable } from '../database/tables';
import { withFreshCaches } from '../records/caches';
import { raiseNumberMarks } from '../records/numbers';
import { queuePhotos } from '../records/photo-keys';
import { baseOf, fieldsOf, recordRow, type TypedRecord } from '../records/row';
import { IS_LOCAL } from './waiting';

interface Arrival {
  typed: TypedRecord;
  row: RecordsTable;
}

// A type that this version does not know is stored all the same, for the version that will.
function arrivalOf(type: string, sent: SentRecord): Arrival {
  const typed = { type, record: fieldsOf(sent) } as TypedRecord;
  const { updatedAt, writeId, baseWriteId } = sent;
  const version = { updatedAt, writeId, baseWriteId, syncState: 'synced' } as const;
  return { typed, row: recordRow(typed, JSON.stringify(typed.record), version) };
}

/** A conflict's losing version has used a number too, and may be looked at with its photos. */
function withLosers(records: readonly TypedRecord[]): TypedRecord[] {
  return records.map((typed) =>
    typed.type === 'conflicts'
      ? ({ type: typed.record.recordType, record: fieldsOf(typed.record.losing) } as TypedRecord)
      : typed,
  );
}

/** A pull never overwrites a local change. If that change then loses, the server stamps the winner again. */
async function withoutLocal({ db }: QueryContext, arrivals: Arrival[]): Promise<Arrival[]> {
  const local = await db.selectFrom('records').select(['type', 'id']).where(IS_LOCAL).execute();
  const keys = new Set(local.map(({ type, id }) => type + id));
  return arrivals.filter(({ row }) => !keys.has(row.type + row.id));
}

async function tellOpenForms({ db, openForms }: CommandContext, rows: RecordsTable[]): Promise<void> {
  const open = new Set(openForms.ids());
  for (const { type, id, writeId } of rows.filter((row) => open.has(row.id))) {
    const stored = await db
      .selectFrom('records')
      .select(['syncState', 'writeId', 'baseWriteId'])
      .where('type', '=', type)
      .where('id', '=', id)
      .executeTakeFirst();
    if (stored?.writeId !== writeId) openForms.overtake(id, baseOf(stored), writeId);
  }
}

/** Stores a page with its cursor. */
export async function applyPage(context: CommandContext, page: PullAnswer): Promise<void> {
  const { db } = context;
  const pulled = Object.entries(page.records).flatMap(([type, list]) =>
    list.map((sent) => arrivalOf(type, sent)),
  );
  const taken = await withoutLocal(context, pulled);
  const rows = taken.map(({ row }) => row);
  await tellOpenForms(context, rows);
  await withFreshCaches(
    context,
    taken.map(({ typed }) => typed),
    () => putRows(db, 'records', rows),
  );
  const versions = withLosers(pulled.map(({ typed }) => typed));
  await raiseNumberMarks(context, versions);
  await queuePhotos(context, versions, 'download');
  await db.updateTable('syncCursor').set({ since: page.until }).execute();
}

/** For a server that was restored from a backup. It ignores the versions that it still has. */
export async function offerEverythingAgain({ db }: QueryContext): Promise<void> {
  await sql`update records set syncState = 'local'`.execute(db);
  await db.updateTable('photos').set({ pending: 'upload' }).where('pending', 'is', null).execute();
  await db.updateTable('syncCursor').set({ since: 0 }).execute();
}
