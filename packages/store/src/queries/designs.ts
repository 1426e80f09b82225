import type { Design } from '@baker/domain';
import type { QueryContext } from '../context';
import { type PricedDesign, priceDesigns } from '../costing/price-book';
import { pricedList, type PriceSearch } from '../costing/priced-list';
import { readRecord } from '../records/read';

export type { PricedDesign };

export function designs(context: QueryContext, wanted: PriceSearch = {}): Promise<PricedDesign[]> {
  return pricedList(context, 'designs', wanted, priceDesigns);
}

export async function design(context: QueryContext, id: string): Promise<Design | null> {
  return (await readRecord(context, 'designs', id)) ?? null;
}
