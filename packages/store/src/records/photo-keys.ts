import { logoKeyOf } from '@baker/domain';
import { sql } from 'kysely';
import type { QueryContext } from '../context';
import type { TypedRecord } from './row';

function photoKeysOf({ type, record }: TypedRecord): (string | undefined)[] {
  if (type === 'businesses') return [logoKeyOf(record)];
  return type === 'documents' ? record.lines.map((line) => line.photoKey) : [];
}

/** Queues the photos that these records name, unless this phone has met them before. */
export async function queuePhotos(
  { db }: QueryContext,
  records: readonly TypedRecord[],
  pending: 'upload' | 'download',
): Promise<void> {
  const keys = records.flatMap(photoKeysOf).filter((key) => key !== undefined);
  if (keys.length === 0) return;
  await sql`insert or ignore into photos select value, ${pending} from json_each(${JSON.stringify(keys)})`.execute(
    db,
  );
}
