import type { Recipe } from '@baker/domain';
import type { QueryContext } from '../context';
import { type PricedRecipe, priceRecipes } from '../costing/price-book';
import { pricedList, type PriceSearch } from '../costing/priced-list';
import { byName, readLiveRecord } from '../records/read';

export type { PricedRecipe };
export type { PriceFilter } from '../costing/priced-list';

export function recipes(context: QueryContext, wanted: PriceSearch = {}): Promise<PricedRecipe[]> {
  return pricedList(context, 'recipes', wanted, priceRecipes);
}

export function recipeNames(context: QueryContext): Promise<{ id: string; name: string }[]> {
  return byName(context, 'recipes').select(['id', 'name']).$narrowType<{ name: string }>().execute();
}

/** Null for one that is deleted or has not arrived. */
export async function recipe(context: QueryContext, id: string): Promise<Recipe | null> {
  return (await readLiveRecord(context, 'recipes', id)) ?? null;
}
