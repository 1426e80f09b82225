import {
  type Business,
  type Day,
  depositDueBy,
  type DocumentKind,
  type Formatter,
  type LineItem,
  type SalesDocument,
  type ShareType,
  usualDepositDate,
  usualEndDate,
} from '@baker/domain';
import type { QueryResult } from '@baker/store';
import { typedAmount, typedOrBlank, unlessZero } from '@/forms/inputs';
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

export interface TypedShare {
  type: ShareType;
  value: string;
}

export function blankLine(): TypedLine {
  return { id: newId(), description: '', quantity: '1', unitPrice: '', photoKey: '' };
}

function typedLine(line: LineItem, format: Formatter): TypedLine {
  const { id, description, quantity, unitPrice, unitCost, productKey, photoKey = '' } = line;
  return {
    ...{ id, description, unitCost, productKey, photoKey },
    quantity: format.number(quantity),
    unitPrice: typedAmount(format, unitPrice),
  };
}

interface Surroundings {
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
