import type { Money, Statement } from '@baker/domain';

/** A converted quote asks for nothing: its invoice does, and may have been paid since. */
export function openDeposit({ status, figures }: Statement): Money {
  return status === 'converted' ? 0 : figures.depositDue;
}

/** A quote that is not yet accepted asks for no more than its deposit. */
export function isPaymentExpected(statement: Statement): boolean {
  const isAgreed = statement.document.kind === 'invoice' || statement.status === 'accepted';
  return (isAgreed ? statement.figures.balance : openDeposit(statement)) > 0;
}
