import { priceFromStock, type Recipe, type RecipePricing, type StockItem } from '@baker/domain';
import { sql } from 'kysely';
import type { QueryContext } from '../context';
import {
  readByName,
  readRecord,
  requireBusiness,
  byName,
  type NameSearch,
  readRecords,
} from '../records/read';
import type { StockLevel } from '../records/stock-cache';

export function stockItems(context: QueryContext): Promise<StockItem[]> {
  return readByName(context, 'stockItems');
}

export type StockFilter = StockItem['kind'] | 'low';

export async function stockLevels(
  context: QueryContext,
  { only, ...wanted }: NameSearch & { only?: StockFilter } = {},
): Promise<StockLevel[]> {
  let query = byName(context, 'stockItems', wanted)
    .leftJoin('stockLevels', 'stockLevels.id', 'records.id')
    .select(['body', 'onHand', 'low']);
  if (only)
    query = only === 'low' ? query.where('low', '=', 1) : query.where(sql`body ->> 'kind'`, '=', only);
  return (await query.execute()).map(({ body, onHand, low }) => ({
    item: JSON.parse(body) as StockItem,
    onHand: onHand ?? undefined,
    low: low === 1,
  }));
}

export async function lowStockCount({ db }: QueryContext): Promise<number> {
  const { count } = await db
    .selectFrom('stockLevels')
    .select(db.fn.countAll<number>().as('count'))
    .where('low', '=', 1)
    .executeTakeFirstOrThrow();
  return count;
}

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
