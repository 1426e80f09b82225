import {
  type Business,
  type Entry,
  invoiceIdFor,
  isVisible,
  Refusal,
  type SalesDocument,
  type Statement,
  statementOf,
} from '@baker/domain';
import type { QueryContext } from '../context';
import { readChildren, readRecord, requireBusiness } from './read';

/** A quote and the invoice made from it, which share one list of entries. Either may be absent or deleted. */
export interface Sale {
  business: Business;
  ids: string[];
  quote?: Statement;
  invoice?: Statement;
}

export async function readSale(context: QueryContext, documentId: string): Promise<Sale> {
  const business = await requireBusiness(context);
  const document = await readRecord(context, 'documents', documentId);
  const partnerId = document?.kind === 'quote' ? invoiceIdFor(documentId) : document?.sourceQuoteId;
  const partner = partnerId === undefined ? undefined : await readRecord(context, 'documents', partnerId);
  const ids = partnerId === undefined ? [documentId] : [documentId, partnerId];
  const entries = await readChildren(context, 'payments', ids);

  const pair = [document, partner].filter((found) => found !== undefined);
  const invoice = pair.find((found) => found.kind === 'invoice' && isVisible(found, entries));
  const converted = invoice !== undefined;
  const quote = pair.find((found) => found.kind === 'quote' && isVisible(found, entries));
  const describe = (shown: SalesDocument, own: readonly Entry[]): Statement =>
    statementOf({ document: shown, entries: own, converted, currency: business.currency });
  return {
    business,
    ids,
    invoice: invoice && describe(invoice, entries),
    quote:
      quote &&
      describe(
        quote,
        entries.filter((entry) => entry.documentId === quote.id),
      ),
  };
}

export function statementIn({ quote, invoice }: Sale, documentId: string): Statement | undefined {
  return [quote, invoice].find((statement) => statement?.document.id === documentId);
}

export async function requireStatement(context: QueryContext, documentId: string): Promise<Statement> {
  const statement = statementIn(await readSale(context, documentId), documentId);
  if (!statement) throw new Refusal('document-missing');
  return statement;
}
