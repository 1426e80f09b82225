import type { Figures, Formatter, Statement } from '@baker/domain';
import { html } from '../page/html';
import { type Fact, type Facts, isolated } from '../page/parts';
import { shareLabel } from './share-label';

/** "Write-off" is the baker's word, and reads to a client like a bad debt. */
const WRITE_OFF_NAME = 'Amount waived';

export function creditRows(
  { payments, paid, writtenOff }: Figures,
  paidLabel: string,
  format: Formatter,
): Facts {
  return [
    payments > 0 && { label: paidLabel, value: format.money(paid) },
    writtenOff > 0 && { label: WRITE_OFF_NAME, value: format.money(writtenOff) },
  ];
}

export function outcomeRow({ toRefund, balance }: Figures, balanceLabel: string, format: Formatter): Fact {
  return toRefund > 0
    ? { label: 'To refund to you', value: format.money(toRefund), isResult: true }
    : { label: balanceLabel, value: format.money(balance), isResult: true };
}

function depositDueRow(statement: Statement, name: string, format: Formatter): Fact | false {
  const amount = statement.figures.depositDue;
  const dueDate = statement.document.deposit?.dueDate;
  const label = [name, dueDate && html` by ${isolated(format.day(dueDate))}`];
  return amount > 0 && { label, value: format.money(amount) };
}

function cancelledRows({ figures }: Statement, format: Formatter): Facts {
  return [
    figures.refunds > 0 && { label: 'Received', value: format.money(figures.payments) },
    figures.refunds > 0 && { label: 'Refunded', value: format.money(-figures.refunds) },
    figures.payments > 0 && { label: 'Amount kept', value: format.money(figures.paid), isResult: true },
  ];
}

function quoteRows(statement: Statement, format: Formatter): Facts {
  const { document, figures } = statement;
  const { deposit } = document;
  const name = deposit ? shareLabel('Deposit', deposit.type, deposit.value, format) : 'Deposit';
  if (figures.payments === 0) return [depositDueRow(statement, name, format)];
  return [
    figures.depositAsked > 0 && { label: name, value: format.money(figures.depositAsked) },
    ...creditRows(figures, 'Received', format),
    outcomeRow(figures, 'Remaining on this quote', format),
    depositDueRow(statement, 'Rest of deposit', format),
  ];
}

function invoiceRows(statement: Statement, format: Formatter): Facts {
  const { figures } = statement;
  return [
    ...creditRows(figures, figures.refunds > 0 ? 'Paid, after refunds' : 'Paid', format),
    outcomeRow(figures, figures.balance > 0 ? 'Balance due' : 'Balance', format),
    depositDueRow(statement, 'Deposit due', format),
  ];
}

/** What the entries come to, and what is left. */
export function settlementRows(statement: Statement, format: Formatter): Facts {
  if (statement.ledger.cancelled) return cancelledRows(statement, format);
  return statement.document.kind === 'quote' ? quoteRows(statement, format) : invoiceRows(statement, format);
}
