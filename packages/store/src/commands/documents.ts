import {
  billingInvoices,
  checkDeletable,
  checkEdit,
  checkNotConverted,
  type DocumentNumber,
  type DocumentStep,
  invoiceFromQuote,
  invoiceIdFor,
  type Money,
  Refusal,
  type SalesDocument,
  statusAfter,
} from '@baker/domain';
import type { CommandContext } from '../context';
import { writeDocument, writeStep } from '../documents/write';
import { order } from '../queries/orders';
import { refreshFigures } from '../records/figures-cache';
import { takeNumber } from '../records/numbers';
import { readRecord } from '../records/read';
import { readSale, requireStatement, statementIn } from '../records/statements';
import { writeRecord, writeTombstone } from '../records/write';

/** What the editor owns. The number, the status and the entries are not in it, so saving cannot reset them. */
export type DocumentDraft = Omit<
  SalesDocument,
  keyof DocumentNumber | 'status' | 'createdAt' | 'deletedAt' | 'sourceQuoteId'
>;

export interface DocumentSave {
  draft: DocumentDraft;
  /** Leaves a new or draft invoice unissued. A quote is a draft until it is shared or accepted. */
  keepAsDraft?: boolean;
  /** The amount that a `total-below-paid` refusal named, once the baker has agreed to it. */
  agreedToRefund?: Money;
  /** The form opened on this document, so saving brings it back if another phone has deleted it since. */
  isEdit?: boolean;
}

export async function saveDocument(
  context: CommandContext,
  { draft, keepAsDraft = false, agreedToRefund, isEdit = false }: DocumentSave,
): Promise<void> {
  if (!(await readRecord(context, 'clients', draft.clientId))) throw new Refusal('client-missing');
  const sale = await readSale(context, draft.id);
  const before = statementIn(sale, draft.id);
  const earlier = before?.document ?? (await readRecord(context, 'documents', draft.id));
  if (earlier && !before && !isEdit) throw new Refusal('document-missing');
  if (earlier && earlier.kind !== draft.kind) throw new Refusal('wrong-kind');

  const { number, series, sequence, status, createdAt } = earlier ?? {
    ...(await takeNumber(context, sale.business, draft.kind)),
    status: 'draft',
    createdAt: context.moment.now,
  };
  const document = { ...earlier, ...draft, number, series, sequence, status, createdAt };
  if (before) checkEdit(before, document, agreedToRefund);
  const issues = draft.kind === 'invoice' && !keepAsDraft;
  await writeDocument(context, { ...document, status: issues ? statusAfter(document, 'issue') : status });
}

export async function stepDocument(
  context: CommandContext,
  { id, step }: { id: string; step: Extract<DocumentStep, 'issue' | 'accept' | 'reopen'> },
): Promise<void> {
  const statement = await requireStatement(context, id);
  if (step !== 'issue') checkNotConverted(statement);
  await writeStep(context, statement, step);
}

async function checkNotInvoiced(context: CommandContext, { orderId }: SalesDocument): Promise<void> {
  const detail = orderId === undefined ? null : await order(context, orderId);
  if (detail && billingInvoices(detail.documents).length > 0) throw new Refusal('order-invoiced');
}

/** Answers with the invoice's id. Converting again finds the same invoice. */
export async function convertQuote(context: CommandContext, quoteId: string): Promise<string> {
  const { business, quote, invoice } = await readSale(context, quoteId);
  if (quote?.document.id !== quoteId) throw new Refusal('document-missing');
  if (!invoice) {
    await checkNotInvoiced(context, quote.document);
    const number = await takeNumber(context, business, 'invoice');
    const document = invoiceFromQuote(quote, business, number, context.moment);
    await writeRecord(context, 'documents', document, { afresh: true });
    await refreshFigures(context, document.id);
  }
  return invoiceIdFor(quoteId);
}

export async function deleteDocument(context: CommandContext, id: string): Promise<void> {
  checkDeletable(await requireStatement(context, id));
  await writeTombstone(context, 'documents', id);
  await refreshFigures(context, id);
}
