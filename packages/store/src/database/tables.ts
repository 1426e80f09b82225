import type {
  Day,
  DocumentKind,
  DocumentStatus,
  Money,
  PaymentMethod,
  RecordType,
  Version,
} from '@baker/domain';
import type { SyncTables } from './sync-tables';

/** The truth: each record whole, as the JSON that sync sends, with columns to find it by. */
export interface RecordsTable {
  type: RecordType;
  id: string;
  body: string;
  name: string | null;
  nameKey: string | null;
  parentId: string | null;
  deletedAt: string | null;
  updatedAt: string;
  syncState: Version['syncState'];
  writeId: string;
  baseWriteId: string | null;
}

export interface NumberSeriesTable {
  kind: DocumentKind;
  series: string;
  lastSequence: number;
}

/** A cache for lists and sums, rewritten in the transaction that changes a document or an entry. */
export interface DocumentFiguresTable {
  id: string;
  kind: DocumentKind;
  number: string;
  numberKey: string;
  clientId: string;
  status: DocumentStatus;
  issueDate: Day;
  /** For a quote, the day until which it is valid. */
  dueDate: Day | null;
  createdAt: string;
  total: Money;
  paid: Money;
  balance: Money;
  owed: Money;
  toRefund: Money;
  depositDue: Money;
  depositDueDate: Day | null;
}

/** The same kind of cache, of the payments and refunds that count. */
export interface TakingsTable {
  entryId: string;
  documentId: string;
  paidOn: Day;
  createdAt: string;
  method: PaymentMethod;
  amount: Money;
  tip: Money;
  refund: Money;
}

/** The same kind of cache, of the stock items that are not deleted. */
export interface StockLevelsTable {
  id: string;
  onHand: string | null;
  low: 0 | 1;
}

export interface Tables extends SyncTables {
  records: RecordsTable;
  numberSeries: NumberSeriesTable;
  documentFigures: DocumentFiguresTable;
  takings: TakingsTable;
  stockLevels: StockLevelsTable;
  /** The low items that this phone has already announced. */
  lowStockAlerts: { id: string };
}
