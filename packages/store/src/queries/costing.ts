import {
  isLowStock,
  priceFromStock,
  type Recipe,
  type RecipePricing,
  type StockItem,
  stockOnHand,
} from '@baker/domain';
import type { QueryContext } from '../context';
import { readByName, readChildren, readRecord, requireBusiness } from '../records/read';

export interface StockLevel {
  item: StockItem;
  onHand?: string;
  low: boolean;
}

export function stockItems(context: QueryContext): Promise<StockItem[]> {
  return readByName(context, 'stockItems');
}

export async function stockLevels(context: QueryContext): Promise<StockLevel[]> {
  const rows = await context.db.selectFrom('stockLevels').selectAll().execute();
  const cached = new Map(rows.map((row) => [row.id, row]));
  return (await stockItems(context)).map((item) => {
    const level = cached.get(item.id);
    return { item, onHand: level?.onHand ?? undefined, low: level?.low === 1 };
  });
}

export async function stockLevel(context: QueryContext, id: string): Promise<StockLevel | null> {
  const item = await readRecord(context, 'stockItems', id);
  if (!item) return null;
  const onHand = stockOnHand(await readChildren(context, 'stockMoves', [id]));
  return { item, onHand, low: isLowStock(item, onHand) };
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

export async function recipes(context: QueryContext): Promise<PricedRecipe[]> {
  const business = await requireBusiness(context);
  const stock = new Map((await stockItems(context)).map((item) => [item.id, item]));
  return (await readByName(context, 'recipes')).map((recipe) => ({
    recipe,
    pricing: priceFromStock(recipe, stock, business),
  }));
}

export async function recipe(context: QueryContext, id: string): Promise<Recipe | null> {
  return (await readRecord(context, 'recipes', id)) ?? null;
}
