import { type Business, type DocumentKind, type DocumentNumber, documentNumber } from '@baker/domain';
import { sql } from 'kysely';
import type { CommandContext, QueryContext } from '../context';
import type { NumberSeriesTable } from '../database/tables';
import type { TypedRecord } from './row';

/** The series' high-water mark only rises, so a deleted document's number never comes back. */
export async function takeNumber(
  { db, series }: CommandContext,
  business: Business,
  kind: DocumentKind,
): Promise<DocumentNumber> {
  const { lastSequence } = await db
    .insertInto('numberSeries')
    .values({ kind, series, lastSequence: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['kind', 'series'])
        .doUpdateSet((row) => ({ lastSequence: row('lastSequence', '+', 1) })),
    )
    .returning('lastSequence')
    .executeTakeFirstOrThrow();
  return documentNumber(business, kind, series, lastSequence);
}

/** Numbers that other phones have used are spent here too, in case this one takes their series over. */
export async function raiseNumberMarks({ db }: QueryContext, records: readonly TypedRecord[]): Promise<void> {
  const marks = new Map<string, NumberSeriesTable>();
  for (const { type, record } of records) {
    if (type !== 'documents') continue;
    const { kind, series, sequence } = record;
    const lastSequence = Math.max(sequence, marks.get(kind + series)?.lastSequence ?? 0);
    marks.set(kind + series, { kind, series, lastSequence });
  }
  if (marks.size === 0) return;
  await db
    .insertInto('numberSeries')
    .values([...marks.values()])
    .onConflict((conflict) =>
      conflict
        .columns(['kind', 'series'])
        .doUpdateSet({ lastSequence: sql`max(lastSequence, excluded.lastSequence)` }),
    )
    .execute();
}
