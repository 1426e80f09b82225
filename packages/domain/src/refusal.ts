import { type Money, moneyText } from './numbers/money';

const MESSAGES = {
  'not-positive': () => 'Enter an amount above 0.',
  'whole-units-only': () => 'This currency has no decimals.',
  'future-date': () => 'The date cannot be in the future.',
  'refund-before-payment': () => 'A refund cannot be dated before the money that it returns was paid.',
  'above-balance': (balance) => `That is more than the balance of ${balance}.`,
  'no-balance': () => 'Nothing is left to pay.',
  'rises-above-balance': (most) => `This payment can be at most ${most}, which clears the balance.`,
  'rises-into-write-off': (most) =>
    `The rest is written off, so this can be at most ${most}. Remove the write-off first.`,
  'refunds-exceed-payments': (refunded) =>
    `Payments cannot fall below the ${refunded} refunded. Remove the refund first.`,
  'above-paid': (paid) => `That is more than the ${paid} paid.`,
  'above-owed': (owed) => `That is more than the ${owed} that this client owes.`,
  'no-longer-fits': (balance) => `It no longer fits: the balance is now ${balance}.`,
  'refund-removed': () => 'This write-off goes with a removed refund. Restore the refund instead.',
  'entry-missing': () => 'That entry is no longer here.',
  'not-correctable': () => 'Only a payment that still counts can be corrected.',
  'total-too-large': () => 'The total is too large. Keep it under one billion.',
  'total-below-paid': (excess) => `The new total is below what is paid, leaving ${excess} to refund.`,
  'has-entries': () => 'It has payments, so it cannot be deleted. Void or decline it instead.',
  'not-accepted': () => 'Only an accepted quote can become an invoice.',
  converted: () => 'This quote has become an invoice. Make the change there.',
  closed: () => 'This is cancelled. Reopen it to make changes.',
  'wrong-kind': () => 'That does not apply to this kind of document.',
  'document-missing': () => 'That quote or invoice has been deleted.',
  'client-missing': () => 'That client is not on this phone. Choose another.',
  'business-missing': () => 'Set up your business first.',
  'currency-in-use': () => 'The currency cannot change while you have quotes or invoices.',
  'record-too-large': () => 'That is too much to save. Shorten the text or remove some rows.',
  'same-prefix': () => 'Quotes and invoices need different prefixes.',
  'conflict-missing': () => 'That conflict has already been settled.',
  'newer-record': () => 'A newer version of this app saved that. Update the app first.',
  'order-missing': () => 'That order has been deleted.',
  'order-invoiced': () => 'Its order already has an invoice. Void or delete that one first.',
  'no-such-move': () => 'The order cannot go that way from its stage.',
  'barcode-taken': () => 'Another stock item has this barcode.',
  'pack-needed': () => 'Enter the pack size in a unit like the one that the item is now kept in.',
  'count-needed': () => 'What is on hand does not convert to the new unit. Count it and enter the amount.',
  'grams-each-needed': () =>
    'Recipes or designs measure this item another way. Fill in Grams each, or keep its unit.',
  'cup-weight-needed': () =>
    'Recipes or designs measure this item another way. Fill in Grams per US cup, or keep its unit.',
  'stock-item-deleted': () => 'That stock item has been deleted.',
  'stock-unit-unknown': () => 'This item is no longer measured that way. Choose another unit.',
} as const satisfies Record<string, (amount: string) => string>;
export type RefusalCode = keyof typeof MESSAGES;

/** A business rule said no, and nothing was changed. `amount` is the figure that the message names. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly amount: Money = 0,
  ) {
    super(MESSAGES[code](moneyText(amount)));
    this.name = 'Refusal';
  }

  /** The message with its amount written the baker's way. */
  describe(writeMoney: (amount: Money) => string): string {
    return MESSAGES[this.code](writeMoney(this.amount));
  }
}

export interface Trial<Result> {
  result?: Result;
  refusal?: Refusal;
}

/** Runs a rule on what is typed so far, to show its result or its refusal before anything is saved. */
export function trial<Input, Result>(
  input: Input | undefined,
  rule: (input: Input) => Result,
): Trial<Result> {
  try {
    return input === undefined ? {} : { result: rule(input) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error };
    throw error;
  }
}
