import { type Business, exact, isOnMargin, type MarginChange, type PriceMove, Refusal } from '@baker/domain';
import type { CommandContext } from '../context';
import { hasDocuments } from '../queries/business';
import { readBusiness, readRecords } from '../records/read';
import { searchKey } from '../records/search-key';
import { writeRecord } from '../records/write';
import { movesFromMargin, movesFromRate } from '../repricing/moves';

export type BusinessDraft = Omit<Business, 'id' | 'ownerId'>;

export interface MarginOffer extends MarginChange {
  moves: PriceMove[];
}

export interface BusinessOutcome {
  /** What a new hourly rate has moved. */
  moves: PriceMove[];
  /** What is still on the old usual margin. None of it changes until `applyMargin`. */
  offer?: MarginOffer;
}

async function marginOffer(context: CommandContext, change: MarginChange): Promise<MarginOffer | undefined> {
  const moves = exact(change.from).equals(change.to) ? [] : await movesFromMargin(context, change);
  return moves.length > 0 ? { ...change, moves } : undefined;
}

export async function saveBusiness(context: CommandContext, draft: BusinessDraft): Promise<BusinessOutcome> {
  if (searchKey(draft.quotePrefix) === searchKey(draft.invoicePrefix)) throw new Refusal('same-prefix');
  const earlier = await readBusiness(context);
  if (earlier && earlier.currency !== draft.currency && (await hasDocuments(context))) {
    throw new Refusal('currency-in-use');
  }
  // The account's id, so that every phone of one baker writes the same record.
  await writeRecord(context, 'businesses', { ...draft, id: context.accountId, ownerId: context.accountId });
  if (!earlier) return { moves: [] };
  return {
    moves: earlier.hourlyRate === draft.hourlyRate ? [] : await movesFromRate(context, earlier.hourlyRate),
    offer: await marginOffer(context, { from: earlier.marginPct, to: draft.marginPct }),
  };
}

/** Moves these recipes and designs to the new margin, and counts them. One given another margin meanwhile keeps it. */
export async function applyMargin(
  context: CommandContext,
  { from, to, ids }: MarginChange & { ids: readonly string[] },
): Promise<number> {
  let updated = 0;
  for (const type of ['recipes', 'designs'] as const) {
    for (const product of await readRecords(context, type, ids)) {
      if (product.deletedAt !== undefined || !isOnMargin(product, from)) continue;
      await writeRecord(context, type, { ...product, marginPct: to });
      updated += 1;
    }
  }
  return updated;
}
