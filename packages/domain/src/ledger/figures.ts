import { shareOf } from '../documents/totals';
import { type Money, sumMoney, toMoney } from '../numbers/money';
import type { Deposit } from '../records/document';
import type { Entry, EntryKind } from '../records/entry';

/** All that the payment rules need to know about a quote or an invoice. */
export interface Ledger {
  documentId: string;
  currency: string;
  total: Money;
  deposit?: Deposit;
  /** A void invoice or a declined quote. */
  cancelled: boolean;
  entries: readonly Entry[];
}

export interface Figures {
  payments: Money;
  refunds: Money;
  writtenOff: Money;
  tips: Money;
  paid: Money;
  balance: Money;
  toRefund: Money;
  depositAsked: Money;
  depositDue: Money;
  status: 'void' | 'paid' | 'partial' | 'unpaid';
}

export function counts(entry: Entry): boolean {
  return entry.deletedAt === undefined;
}

/** Money going back to the client is negative. */
export function signedAmount({ kind, amount }: Entry): Money {
  return kind === 'refund' ? -toMoney(amount) : toMoney(amount);
}

export function ledgerFigures({ total, deposit, cancelled, currency, entries }: Ledger): Figures {
  const counted = entries.filter(counts);
  const sumOf = (kind: EntryKind): Money =>
    sumMoney(counted.filter((entry) => entry.kind === kind).map((entry) => toMoney(entry.amount)));
  const payments = sumOf('payment');
  const refunds = sumOf('refund');
  const paid = payments - refunds;
  // A total lowered since leaves less to forgive, and the figures must still add up to it.
  const writtenOff = Math.min(sumOf('writeOff'), Math.max(total - paid, 0));
  const balance = cancelled ? 0 : Math.max(total - paid - writtenOff, 0);
  const depositAsked = deposit ? shareOf(total, deposit.type, deposit.value, currency) : 0;
  return {
    payments,
    refunds,
    writtenOff,
    tips: sumMoney(counted.map((entry) => toMoney(entry.tip))),
    paid,
    balance,
    toRefund: cancelled ? 0 : Math.max(paid - total, 0),
    depositAsked,
    depositDue: deposit ? Math.min(Math.max(depositAsked - paid, 0), balance) : 0,
    status: cancelled ? 'void' : balance === 0 ? 'paid' : paid > 0 ? 'partial' : 'unpaid',
  };
}

/** The ledger once these entries are saved, each new or in place of its earlier self. */
export function withEntries(ledger: Ledger, changed: readonly Entry[]): Ledger {
  const changedIds = new Set(changed.map((entry) => entry.id));
  return { ...ledger, entries: [...ledger.entries.filter((entry) => !changedIds.has(entry.id)), ...changed] };
}

export interface LedgerLine {
  entry: Entry;
  paidAfter: Money;
  /** Against today's total, and as though the document were not cancelled. */
  balanceAfter: Money;
}

function sortKey(entry: Entry): string {
  // A goodwill write-off shares its refund's date and time, and follows it.
  return `${entry.paidOn} ${entry.createdAt} ${entry.refundId ?? entry.id} ${entry.kind}`;
}

/** By date, but a refund waits for the payments that cover it: an earlier one may since have been removed. */
function inOrder(entries: readonly Entry[]): Entry[] {
  const waiting = [...entries].sort((a, b) => (sortKey(a) < sortKey(b) ? -1 : 1));
  const ordered: Entry[] = [];
  let paid = 0;
  const paidAfter = (entry: Entry): Money =>
    counts(entry) && entry.kind !== 'writeOff' ? paid + signedAmount(entry) : paid;
  const canFollow = (entry: Entry): boolean =>
    paidAfter(entry) >= 0 && !waiting.some(({ id }) => id === entry.refundId);
  for (let next = waiting.find(canFollow); next; next = waiting.find(canFollow)) {
    paid = paidAfter(next);
    ordered.push(...waiting.splice(waiting.indexOf(next), 1));
  }
  // Two phones can refund more than was paid between them.
  return [...ordered, ...waiting];
}

/** Every entry in order, removed ones too, with the figures after it. */
export function ledgerLines(ledger: Ledger): LedgerLine[] {
  const entries = inOrder(ledger.entries);
  let paid = 0;
  let writtenOff = 0;
  return entries.map((entry) => {
    const amount = counts(entry) ? signedAmount(entry) : 0;
    if (entry.kind === 'writeOff') writtenOff += amount;
    else paid += amount;
    return { entry, paidAfter: paid, balanceAfter: Math.max(ledger.total - paid - writtenOff, 0) };
  });
}
