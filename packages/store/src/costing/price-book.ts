import {
  type Design,
  type DesignPricing,
  priceDesignFromStock,
  priceFromStock,
  type Rates,
  type Recipe,
  type RecipePricing,
  type RecordOf,
  type Stock,
} from '@baker/domain';
import type { QueryContext } from '../context';
import { readRecords, requireBusiness } from '../records/read';

/** All that some recipes and designs take their cost from. Price them from a changed copy to see what would move. */
export interface PriceBook {
  rates: Rates;
  stock: Stock;
  baseRecipes: ReadonlyMap<string, Recipe>;
}

export interface PricedRecipe {
  recipe: Recipe;
  pricing: RecipePricing;
}

export interface PricedDesign {
  design: Design;
  pricing: DesignPricing;
}

export interface Products {
  recipes: readonly Recipe[];
  designs: readonly Design[];
}

async function readLive<Type extends 'recipes' | 'stockItems'>(
  context: QueryContext,
  type: Type,
  ids: readonly (string | undefined)[],
): Promise<Map<string, RecordOf<Type>>> {
  const found = await readRecords(
    context,
    type,
    [...new Set(ids)].filter((id) => id !== undefined),
  );
  return new Map(
    found.filter((record) => record.deletedAt === undefined).map((record) => [record.id, record]),
  );
}

export async function readPriceBook(
  context: QueryContext,
  { recipes = [], designs = [] }: Partial<Products>,
): Promise<PriceBook> {
  const baseRecipes = await readLive(
    context,
    'recipes',
    designs.map((design) => design.baseRecipeId),
  );
  const rows = [
    ...[...recipes, ...baseRecipes.values()].flatMap((recipe) => recipe.ingredients),
    ...designs.flatMap((design) => design.components),
  ];
  const stock = await readLive(
    context,
    'stockItems',
    rows.map((row) => row.stockItemId),
  );
  return { rates: await requireBusiness(context), stock, baseRecipes };
}

export function recipeAtPrice(recipe: Recipe, { stock, rates }: PriceBook): PricedRecipe {
  return { recipe, pricing: priceFromStock(recipe, stock, rates) };
}

export function designAtPrice(design: Design, { stock, rates, baseRecipes }: PriceBook): PricedDesign {
  const base = design.baseRecipeId === undefined ? undefined : baseRecipes.get(design.baseRecipeId);
  return { design, pricing: priceDesignFromStock(design, base, stock, rates) };
}

export async function priceRecipes(
  context: QueryContext,
  recipes: readonly Recipe[],
): Promise<PricedRecipe[]> {
  const book = await readPriceBook(context, { recipes });
  return recipes.map((recipe) => recipeAtPrice(recipe, book));
}

export async function priceDesigns(
  context: QueryContext,
  designs: readonly Design[],
): Promise<PricedDesign[]> {
  const book = await readPriceBook(context, { designs });
  return designs.map((design) => designAtPrice(design, book));
}
