import {
  documentTotals,
  RECORD_SCHEMAS,
  type RecordType,
  type SalesDocument,
  type SentRecord,
  SYNC_LIMITS,
  trial,
  versionSchema,
} from '@baker/domain';
import { z } from 'zod';
import { type Write, writeOf } from './write';

// Half of what a request may have, so that a record can always be sent back inside a conflict.
const MAX_DEPTH = 32;
const CONFLICT_WRAPPING_BYTES = 4096;

const SCHEMAS = new Map<string, z.ZodType>(
  Object.entries(RECORD_SCHEMAS).map(([type, schema]) => [
    type,
    z.compile((schema as z.ZodObject).safeExtend(versionSchema.shape)),
  ]),
);

type Fields = Record<PropertyKey, unknown>;

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function nestsDeeperThan(depth: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return depth === 0 || Object.values(value).some((inner) => nestsDeeperThan(depth - 1, inner));
}

/** Removes the nulls that the schema rejects, and leaves those in fields that it does not know. */
function dropRejectedNulls(record: Fields, issues: z.core.$ZodIssue[]): void {
  for (const { path } of issues) {
    const parent = path.slice(0, -1).reduce<unknown>((inner, key) => (inner as Fields)[key], record);
    const key = path.at(-1) ?? '';
    if (isFields(parent) && parent[key] === null) delete parent[key];
  }
}

/** Names a field as "lines 2, unit price". */
function placeOf(path: PropertyKey[]): string {
  const steps = path.map((step) =>
    typeof step === 'number' ? ` ${step + 1}` : `, ${String(step).replace(/[A-Z]/g, ' $&').toLowerCase()}`,
  );
  return steps.join('').slice(2);
}

function schemaFault(schema: z.ZodType, record: Fields): string | undefined {
  if (z.validate(schema, record)) return undefined;
  // Zod's own messages are for programmers. Those that the schemas declare take precedence over these.
  const issuesNow = (): z.core.$ZodIssue[] =>
    schema.safeParse(record, {
      error: ({ input }) => (input === undefined ? 'It is missing.' : 'It is not valid.'),
    }).error?.issues ?? [];
  dropRejectedNulls(record, issuesNow());
  const [issue] = issuesNow();
  return issue && `Check “${placeOf(issue.path)}”. ${issue.message}`;
}

export function idOf(sent: unknown): string {
  return isFields(sent) && typeof sent.id === 'string' ? sent.id : '';
}

/** The write to store, made from `sent` in place so that unknown fields stay, or why it is refused. */
export function checkRecord(type: string, sent: unknown, accountId: string): Write | string {
  const schema = SCHEMAS.get(type);
  if (!schema) return 'The server does not know this kind of record. It may need an update.';
  if (!isFields(sent)) return 'This is not a record.';
  const isConflict = type === 'conflicts';
  if (nestsDeeperThan(MAX_DEPTH + Number(isConflict), sent)) return 'This record is nested too deeply.';

  sent.syncState = 'synced';
  sent.baseWriteId ??= null;
  const fault = schemaFault(schema, sent);
  if (fault !== undefined) return fault;

  const write = writeOf(type as RecordType, sent as SentRecord);
  if (write.bytes > SYNC_LIMITS.recordBytes + (isConflict ? CONFLICT_WRAPPING_BYTES : 0)) {
    return 'This record is too large to sync. Shorten the text or remove some rows.';
  }
  if (type === 'businesses' && sent.id !== accountId) return 'This business belongs to another account.';
  return write;
}

/** Why a phone could not add this document up. */
export function totalsFault({ type, record }: Write, currency: string): string | undefined {
  if (type !== 'documents') return undefined;
  return trial(record as SentRecord & SalesDocument, (document) => documentTotals(document, currency)).refusal
    ?.message;
}
