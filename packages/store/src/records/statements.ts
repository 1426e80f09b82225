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
import { groupBy } from './group';
import { readChildren, readRecords, requireBusiness } from './read';

/** A quote and the invoice made from it, which share one list of entries. Either may be absent or deleted. */
export interface Sale {
  business: Business;
  ids: string[];
  quote?: Statement;
  invoice?: Statement;
}

function saleOf(business: Business, ids: string[], pair: SalesDocument[], entries: Entry[]): Sale {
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

function partnerIdOf(id: string, document: SalesDocument | undefined): string | undefined {
  // An invoice, and the entries of its quote, can arrive from another phone before the quote does.
  return document?.kind === 'invoice' ? document.sourceQuoteId : invoiceIdFor(id);
}

/** Each sale once, in three reads however many there are. */
export async function readSales(context: QueryContext, documentIds: readonly string[]): Promise<Sale[]> {
  const business = await requireBusiness(context);
  const documents = new Map<string, SalesDocument>();
  const load = async (ids: readonly string[]): Promise<void> => {
    for (const document of await readRecords(context, 'documents', ids)) documents.set(document.id, document);
  };
  await load(documentIds);

  const paired = new Set<string>();
  const pairs: string[][] = [];
  for (const id of documentIds) {
    if (paired.has(id)) continue;
    const pair = [id, partnerIdOf(id, documents.get(id))].filter((own) => own !== undefined);
    pair.forEach((own) => paired.add(own));
    pairs.push(pair);
  }
  const partnerIds = pairs.flatMap((pair) => pair.slice(1)).filter((id) => !documents.has(id));
  if (partnerIds.length > 0) await load(partnerIds);
  const entries = groupBy(await readChildren(context, 'payments', [...paired]), (entry) => entry.documentId);

  return pairs.map((ids) =>
    saleOf(
      business,
      ids,
      ids.flatMap((id) => documents.get(id) ?? []),
      ids.flatMap((id) => entries.get(id) ?? []),
    ),
  );
}

export async function readSale(context: QueryContext, documentId: string): Promise<Sale> {
  return (await readSales(context, [documentId]))[0] as Sale;
}

export function statementIn({ quote, invoice }: Sale, documentId: string): Statement | undefined {
  return [quote, invoice].find((statement) => statement?.document.id === documentId);
}

export async function requireStatement(context: QueryContext, documentId: string): Promise<Statement> {
  const statement = statementIn(await readSale(context, documentId), documentId);
  if (!statement) throw new Refusal('document-missing');
  return statement;
}
