import { priceFromStock, type Recipe, type RecipePricing } from '@baker/domain';
import type { QueryContext } from '../context';
import {
  readByName,
  readRecord,
  requireBusiness,
  byName,
  type NameSearch,
  readRecords,
} from '../records/read';

export interface PricedRecipe {
  recipe: Recipe;
  pricing: RecipePricing;
}

async function priced(context: QueryContext, found: readonly Recipe[]): Promise<PricedRecipe[]> {
  const business = await requireBusiness(context);
  const usedIds = new Set(found.flatMap(({ ingredients }) => ingredients.map((row) => row.stockItemId)));
  const used = await readRecords(context, 'stockItems', [...usedIds]);
  const stock = new Map(used.filter((item) => item.deletedAt === undefined).map((item) => [item.id, item]));
  return found.map((recipe) => ({ recipe, pricing: priceFromStock(recipe, stock, business) }));
}

export async function recipes(context: QueryContext, wanted?: NameSearch): Promise<PricedRecipe[]> {
  return priced(context, await readByName(context, 'recipes', wanted));
}

export async function pricedRecipe(context: QueryContext, id: string): Promise<PricedRecipe | null> {
  return (await priced(context, await readRecords(context, 'recipes', [id])))[0] ?? null;
}

export function recipeNames(context: QueryContext): Promise<{ id: string; name: string }[]> {
  return byName(context, 'recipes').select(['id', 'name']).$narrowType<{ name: string }>().execute();
}

export async function recipe(context: QueryContext, id: string): Promise<Recipe | null> {
  return (await readRecord(context, 'recipes', id)) ?? null;
}
