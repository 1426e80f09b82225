import {
  checkNotConverted,
  entriesFor,
  type Entry,
  type Handover,
  type LedgerAction,
  Refusal,
  spreadShareId,
  spreadShares,
} from '@baker/domain';
import type { CommandContext } from '../context';
import { writeStep } from '../documents/write';
import { openInvoices } from '../queries/documents';
import { readChildren } from '../records/read';
import { requireStatement } from '../records/statements';
import { writeRecord } from '../records/write';

export async function changeLedger(
  context: CommandContext,
  { documentId, action }: { documentId: string; action: LedgerAction },
): Promise<void> {
  const statement = await requireStatement(context, documentId);
  checkNotConverted(statement);
  if (action.do === 'writeOff' && statement.document.kind === 'quote') throw new Refusal('wrong-kind');
  for (const entry of entriesFor(statement.ledger, action, context.moment)) {
    await writeRecord(context, 'payments', entry);
  }
  // Also after a removal: a document that money has touched stays issued, and stays in sight.
  await writeStep(context, statement, 'receiveMoney');
}

/** Voids an invoice or declines a quote. Whatever was paid and is not refunded here is kept. */
export async function cancelDocument(
  context: CommandContext,
  { documentId, refund }: { documentId: string; refund?: Handover },
): Promise<void> {
  if (refund) await changeLedger(context, { documentId, action: { do: 'refund', ...refund } });
  const statement = await requireStatement(context, documentId);
  checkNotConverted(statement);
  await writeStep(context, statement, 'cancel');
}

async function sharesRecorded(context: CommandContext, clientId: string, spreadId: string): Promise<Entry[]> {
  const theirs = await context.db
    .selectFrom('documentFigures')
    .select('id')
    .where('clientId', '=', clientId)
    .execute();
  const entries = await readChildren(
    context,
    'payments',
    theirs.map(({ id }) => id),
  );
  return entries.filter((entry) => entry.id === spreadShareId(spreadId, entry.documentId));
}

/** One amount over a client's open invoices, earliest due first, as one payment on each. */
export async function spreadPayment(
  context: CommandContext,
  { clientId, payment }: { clientId: string; payment: Handover },
): Promise<void> {
  if ((await sharesRecorded(context, clientId, payment.id)).length > 0) return;

  const invoices = await openInvoices(context, { clientId });
  const shares = spreadShares(
    payment.amount,
    invoices.map(({ owed }) => owed),
  );
  for (const [index, { id: documentId }] of invoices.entries()) {
    const amount = shares[index] ?? 0;
    if (amount === 0) continue;
    const action: LedgerAction = { ...payment, do: 'pay', id: spreadShareId(payment.id, documentId), amount };
    await changeLedger(context, { documentId, action });
  }
}

/** Removes every share of a spread payment, or none if one of them cannot go. */
export async function removeSpreadPayment(
  context: CommandContext,
  { clientId, spreadId }: { clientId: string; spreadId: string },
): Promise<void> {
  for (const { id, documentId } of await sharesRecorded(context, clientId, spreadId)) {
    await changeLedger(context, { documentId, action: { do: 'remove', id } });
  }
}
