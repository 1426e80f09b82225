import {
  type Business,
  type Charges,
  type Day,
  depositDueBy,
  type DocumentKind,
  field,
  type Formatter,
  type LineItem,
  lineItemSchema,
  type SalesDocument,
  type ShareType,
  usualDepositDate,
  usualEndDate,
} from '@baker/domain';
import type { DocumentDraft, QueryResult } from '@baker/store';
import { z } from 'zod';
import { numberInput, orBlank, orZero, typedAmount, typedOrBlank, unlessZero } from '@/forms/inputs';
import { newId } from '@/platform/ids';

export interface TypedLine {
  id: string;
  description: string;
  quantity: string;
  unitPrice: string;
  /** Blank for none. */
  photoKey: string;
  /** Carried along from a recipe or a design. Neither has a field. */
  unitCost?: string;
  productKey?: string;
}

export interface TypedDocument extends Record<
  'clientId' | 'issueDate' | 'endDate' | 'taxPct' | 'shipping' | 'depositDueDate' | 'terms' | 'notes',
  string
> {
  lines: TypedLine[];
  discount: TypedShare;
  deposit: TypedShare;
}

interface TypedShare {
  type: ShareType;
  value: string;
}

/** A percentage or an amount, as its type says. Blank is 0. */
function shareInput(format: Formatter): z.ZodType<TypedShare, TypedShare> {
  const share = <Type extends ShareType>(
    type: Type,
    value: z.ZodType<string, string>,
  ): z.ZodObject<{ type: z.ZodLiteral<Type>; value: typeof value }> =>
    z.object({ type: z.literal(type), value: orZero(value) });
  return z.discriminatedUnion('type', [
    share('pct', numberInput(format, 'percent', field.percent)),
    share('amount', numberInput(format, 'money')),
  ]);
}

export interface TypedCharges extends Charges {
  lines: Pick<LineItem, 'quantity' | 'unitPrice' | 'unitCost'>[];
  deposit: TypedShare;
}

export interface DocumentForm {
  whole: z.ZodType<DocumentDraft, TypedDocument>;
  /** Only the numbers, for the live total. A line with no price yet adds nothing. */
  charges: z.ZodType<TypedCharges>;
}

export function documentForm(id: string, kind: DocumentKind, format: Formatter): DocumentForm {
  const money = numberInput(format, 'money');
  const quantity = numberInput(format, 'quantity', field.positiveQuantity);
  const extras = {
    discount: shareInput(format),
    deposit: shareInput(format),
    taxPct: orZero(numberInput(format, 'percent', field.percent)),
    shipping: orZero(money),
  };
  const line = lineItemSchema
    .pick({ id: true, description: true, unitCost: true, productKey: true })
    .extend({ quantity, unitPrice: money, photoKey: orBlank(field.id) });
  const flatten = <Read extends { discount: TypedShare }>({
    discount,
    ...rest
  }: Read): Omit<Read, 'discount'> & Pick<Charges, 'discountType' | 'discountValue'> => ({
    ...rest,
    discountType: discount.type,
    discountValue: discount.value,
  });

  const whole = z
    .object({
      ...extras,
      clientId: z.string().min(1, 'Choose a client.'),
      issueDate: field.day,
      endDate: field.day,
      depositDueDate: z.string(),
      lines: field.rows(line),
      terms: field.longText,
      notes: orBlank(field.longText),
    })
    .refine(({ issueDate, endDate }) => endDate >= issueDate, {
      path: ['endDate'],
      error: 'This is before the issue date.',
    })
    .refine(
      ({ deposit, depositDueDate }) =>
        !asksForDeposit(deposit.value) || field.day.safeParse(depositDueDate).success,
      { path: ['depositDueDate'], error: 'Choose a date.' },
    )
    .refine(
      ({ deposit, depositDueDate, endDate }) =>
        kind === 'quote' || !asksForDeposit(deposit.value) || depositDueDate <= endDate,
      { path: ['depositDueDate'], error: 'This is after the due date.' },
    )
    .transform(({ endDate, deposit, depositDueDate, ...rest }): DocumentDraft => ({
      ...flatten(rest),
      ...(kind === 'quote' ? { validUntil: endDate } : { dueDate: endDate }),
      id,
      kind,
      deposit: asksForDeposit(deposit.value) ? { ...deposit, dueDate: depositDueDate } : undefined,
    }));
  const charges = z
    .object({
      ...extras,
      lines: z.array(line.pick({ quantity: true, unitCost: true }).extend({ unitPrice: orZero(money) })),
    })
    .transform(flatten);
  return { whole, charges };
}

export function asksForDeposit(value: string): boolean {
  return /[^0.,\s]/.test(value);
}

export function blankLine(): TypedLine {
  return { id: newId(), description: '', quantity: '1', unitPrice: '', photoKey: '' };
}

export function typedLine(line: LineItem, format: Formatter): TypedLine {
  const { id, description, quantity, unitPrice, unitCost, productKey, photoKey = '' } = line;
  return {
    ...{ id, description, unitCost, productKey, photoKey },
    quantity: format.number(quantity),
    unitPrice: typedAmount(format, unitPrice),
  };
}

export interface Surroundings {
  business: Business;
  today: Day;
  format: Formatter;
}

export function blankDocument(
  kind: DocumentKind,
  clientId: string,
  { business, today, format }: Surroundings,
): TypedDocument {
  return {
    clientId,
    issueDate: today,
    endDate: usualEndDate(kind, today, business),
    lines: [blankLine()],
    discount: { type: 'pct', value: '' },
    taxPct: typedOrBlank(format, unlessZero(business.taxPct)),
    shipping: '',
    deposit: { type: 'pct', value: '' },
    depositDueDate: usualDepositDate(kind, today, business),
    terms: '',
    notes: '',
  };
}

export function documentForOrder(
  kind: DocumentKind,
  { clientId, lines, discount }: NonNullable<QueryResult<'draftFromOrder'>>,
  surroundings: Surroundings,
): TypedDocument {
  const { format } = surroundings;
  const value = typedAmount(format, unlessZero(discount));
  return {
    ...blankDocument(kind, clientId, surroundings),
    lines: lines.map((line) => typedLine(line, format)),
    discount: { type: value === '' ? 'pct' : 'amount', value },
  };
}

export function typedDocument(
  document: SalesDocument,
  { business, today, format }: Surroundings,
): TypedDocument {
  const { kind, clientId, issueDate, terms, notes = '' } = document;
  // An invoice converted by the first release can hold a later date, which the form would refuse.
  const deposit = depositDueBy(document.deposit, document.dueDate);
  const typedShare = (type: ShareType, value: string | undefined): TypedShare => ({
    type,
    value: (type === 'pct' ? typedOrBlank : typedAmount)(format, unlessZero(value)),
  });
  return {
    ...{ clientId, issueDate, terms, notes },
    endDate: document.dueDate ?? document.validUntil ?? usualEndDate(kind, issueDate, business),
    lines: document.lines.map((line) => typedLine(line, format)),
    discount: typedShare(document.discountType, document.discountValue),
    taxPct: typedOrBlank(format, unlessZero(document.taxPct)),
    shipping: typedAmount(format, unlessZero(document.shipping)),
    deposit: typedShare(deposit?.type ?? 'pct', deposit?.value),
    depositDueDate: deposit?.dueDate ?? usualDepositDate(kind, today, business),
  };
}
