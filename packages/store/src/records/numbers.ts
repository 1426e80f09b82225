import { type Business, type DocumentKind, type DocumentNumber, documentNumber } from '@baker/domain';
import type { CommandContext } from '../context';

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
