import { orderTitle, type RecordOf, type RecordType, type Version } from '@baker/domain';
import type { RecordsTable } from '../database/tables';
import { searchKey } from './search-key';

export type AnyRecord = RecordOf<RecordType>;

/** A record with its type, so that checking the one narrows the other. */
export type TypedRecord = { [Type in RecordType]: { type: Type; record: RecordOf<Type> } }[RecordType];

function parentOf({ type, record }: TypedRecord): string | null {
  switch (type) {
    case 'payments':
      return record.documentId;
    case 'stockMoves':
    case 'shoppingLines':
      return record.stockItemId ?? null;
    case 'conflicts':
      // A payment has no screen of its own, so its conflict shows on its document.
      return record.recordType === 'payments' ? String(record.losing.documentId) : record.recordId;
    default:
      return null;
  }
}

function nameOf({ type, record }: TypedRecord): string | null {
  if (type === 'orders') return orderTitle(record);
  return 'name' in record && typeof record.name === 'string' ? record.name : null;
}

export function recordRow(typed: TypedRecord, body: string, version: Version): RecordsTable {
  const { type, record } = typed;
  const name = nameOf(typed);
  return {
    type,
    id: record.id,
    body,
    name,
    nameKey: name === null ? null : searchKey(name),
    parentId: parentOf(typed),
    deletedAt: record.deletedAt ?? null,
    updatedAt: version.updatedAt,
    syncState: version.syncState,
    writeId: version.writeId,
    baseWriteId: version.baseWriteId,
  };
}

/** The server's version that an edit of this row starts from. */
export function baseOf(row: Omit<Version, 'updatedAt'> | undefined): string | null {
  return row?.syncState === 'synced' ? row.writeId : (row?.baseWriteId ?? null);
}

/** A record's own fields, without those of its version. */
export function fieldsOf(sent: Record<string, unknown>): AnyRecord {
  const { updatedAt: _at, syncState: _state, writeId: _write, baseWriteId: _base, ...fields } = sent;
  return fields as AnyRecord;
}
