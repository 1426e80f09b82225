import { type Business, Refusal } from '@baker/domain';
import type { CommandContext } from '../context';
import { hasDocuments } from '../queries/business';
import { readBusiness } from '../records/read';
import { searchKey } from '../records/search-key';
import { writeRecord } from '../records/write';

export type BusinessDraft = Omit<Business, 'id' | 'ownerId'>;

export async function saveBusiness(context: CommandContext, draft: BusinessDraft): Promise<void> {
  if (searchKey(draft.quotePrefix) === searchKey(draft.invoicePrefix)) throw new Refusal('same-prefix');
  const earlier = await readBusiness(context);
  if (earlier && earlier.currency !== draft.currency && (await hasDocuments(context))) {
    throw new Refusal('currency-in-use');
  }
  // The account's id, so that every phone of one baker writes the same record.
  await writeRecord(context, 'businesses', { ...draft, id: context.accountId, ownerId: context.accountId });
}
