import { type RecordType, type SentRecord, versionSchema } from '@baker/domain';
import { isDeepStrictEqual } from 'node:util';

/** One version of a record, with its stored text. */
export interface Write {
  type: RecordType;
  record: SentRecord;
  body: string;
  bytes: number;
}

const VERSION_FIELDS = Object.keys(versionSchema.shape);

export function writeOf(type: RecordType, record: SentRecord): Write {
  const body = JSON.stringify(record);
  return { type, record, body, bytes: Buffer.byteLength(body) };
}

export function timeOf({ record }: Write): number {
  return Date.parse(record.updatedAt);
}

export function retimed(write: Write, time: number): Write {
  if (time === timeOf(write)) return write;
  return writeOf(write.type, { ...write.record, updatedAt: new Date(time).toISOString() });
}

/** Whether nothing is lost by keeping only one of them. Two deletes are alike, whenever each was made. */
export function haveSameFields(write: Write, other: Write): boolean {
  const fieldsOf = ({ record }: Write): object => ({
    ...Object.fromEntries(Object.entries(record).filter(([name]) => !VERSION_FIELDS.includes(name))),
    deletedAt: record.deletedAt !== undefined,
  });
  return isDeepStrictEqual(fieldsOf(write), fieldsOf(other));
}
