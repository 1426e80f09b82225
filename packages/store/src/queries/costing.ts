import {
  isLowStock,
  priceFromStock,
  type Recipe,
  type RecipePricing,
  type StockItem,
  type StockMove,
  stockOnHand,
} from '@baker/domain';
import type { QueryContext } from '../context';
import { readByName, readChildren, readRecord, requireBusiness } from '../records/read';

export interface StockLevel {
  item: StockItem;
  onHand?: string;
  low: boolean;
}

async function levelsOf(context: QueryContext, items: readonly StockItem[]): Promise<StockLevel[]> {
  const moves = new Map(items.map((item): [string, StockMove[]] => [item.id, []]));
  for (const move of await readChildren(context, 'stockMoves', [...moves.keys()])) {
    moves.get(move.stockItemId)?.push(move);
  }
  return items.map((item) => {
    const onHand = stockOnHand(moves.get(item.id) ?? []);
    return { item, onHand, low: isLowStock(item, onHand) };
  });
}

export function stockItems(context: QueryContext): Promise<StockItem[]> {
  return readByName(context, 'stockItems');
}

export async function stockLevels(context: QueryContext): Promise<StockLevel[]> {
  return levelsOf(context, await stockItems(context));
}

export async function stockLevel(context: QueryContext, id: string): Promise<StockLevel | null> {
  const item = await readRecord(context, 'stockItems', id);
  return (await levelsOf(context, item ? [item] : []))[0] ?? null;
}

export async function lowStockCount(context: QueryContext): Promise<number> {
  return (await stockLevels(context)).filter(({ low }) => low).length;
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
