import { randomUUID } from 'node:crypto';

type Fields = Record<string, any>;

/** An instant in the past. A higher minute is later. */
export const at = (minute: number) => new Date(Date.UTC(2025, 0, 1, 9, minute)).toISOString();

export const newRecord = (fields: Fields): Fields => ({
  id: randomUUID(),
  updatedAt: at(0),
  syncState: 'local',
  writeId: randomUUID(),
  baseWriteId: null,
  ...fields,
});

export const client = (fields: Fields = {}) =>
  newRecord({ name: 'Corner Café', createdAt: at(0), ...fields });

export const clients = (count: number, fields: Fields = {}) =>
  Array.from({ length: count }, () => client(fields));

export const line = (fields: Fields = {}) => ({
  id: randomUUID(),
  description: 'Lemon cake',
  quantity: '2',
  unitPrice: '30.00',
  ...fields,
});

export const invoice = (fields: Fields = {}) =>
  newRecord({
    kind: 'invoice',
    number: 'INV-0001',
    series: '',
    sequence: 1,
    clientId: randomUUID(),
    issueDate: '2025-01-01',
    status: 'unpaid',
    lines: [line()],
    discountType: 'pct',
    discountValue: '0',
    taxPct: '0',
    shipping: '0.00',
    terms: '',
    createdAt: at(0),
    ...fields,
  });

export const business = (id: string, fields: Fields = {}) =>
  newRecord({
    id,
    ownerId: id,
    name: 'Mary’s Bakes',
    currency: 'GBP',
    taxPct: '0',
    termsDays: 14,
    marginPct: '50',
    quotePrefix: 'Q-',
    invoicePrefix: 'INV-',
    ...fields,
  });

/** A later save that started from `version`. */
export const edited = (version: Fields, minute: number, fields: Fields = {}): Fields => ({
  ...version,
  updatedAt: at(minute),
  writeId: randomUUID(),
  baseWriteId: version.writeId,
  ...fields,
});

/** A version as a pull gives it back. */
export const synced = (version: Fields): Fields => ({ ...version, syncState: 'synced' });

export const jpeg = (content = 'cake') =>
  Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.from(content)]);
