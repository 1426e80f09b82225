import { z } from 'zod';
import * as field from './fields';

export const PAYMENT_METHODS = ['cash', 'transfer', 'card', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const METHOD_NAMES: Record<PaymentMethod, string> = {
  cash: 'Cash',
  transfer: 'Transfer',
  card: 'Card',
  other: 'Other',
};

const detailsSchema = z.object({
  amount: field.money,
  tip: field.money.optional(),
  paidOn: field.day,
  /** A write-off has none. */
  method: z.enum(PAYMENT_METHODS).optional(),
  note: field.shortText.optional(),
});
export type EntryDetails = z.infer<typeof detailsSchema>;

const changeSchema = z.discriminatedUnion('change', [
  z.object({
    change: z.literal('corrected'),
    at: field.instant,
    before: detailsSchema,
    after: detailsSchema,
  }),
  z.object({ change: z.enum(['removed', 'restored']), at: field.instant }),
]);
export type EntryChange = z.infer<typeof changeSchema>;

/** A payment, a refund or a write-off. One with `deletedAt` is removed: it shows, and counts for nothing. */
export const entrySchema = detailsSchema.extend({
  ...field.identity,
  documentId: field.id,
  kind: z.enum(['payment', 'refund', 'writeOff']),
  /** On a write-off: the goodwill refund that it stands and falls with. */
  refundId: field.id.optional(),
  history: z.array(changeSchema),
  createdAt: field.instant,
});
export type Entry = z.infer<typeof entrySchema>;
export type EntryKind = Entry['kind'];

export const ENTRY_NAMES: Record<EntryKind, string> = {
  payment: 'Payment',
  refund: 'Refund',
  writeOff: 'Write-off',
};
