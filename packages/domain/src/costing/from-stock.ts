import type { Business } from '../records/business';
import type { Design, Recipe } from '../records/recipe';
import type { StockItem } from '../records/stock';
import type { CostRow, DesignInputs, RecipeInputs } from './cost';
import { type DesignPricing, priceDesign, priceRecipe, type RecipePricing } from './pricing';

/** The stock items that are not deleted, by id. */
export type Stock = ReadonlyMap<string, StockItem>;
export type Rates = Pick<Business, 'currency' | 'hourlyRate'>;

export type StoredRow = Omit<CostRow, 'item'> & { stockItemId?: string };

/** A row from stock is priced by its item alone, so one whose item has gone is a gap. */
export function withItem({ quantity, unit, stockItemId, unitCost }: StoredRow, stock: Stock): CostRow {
  return stockItemId === undefined
    ? { quantity, unitCost }
    : { quantity, unit, item: stock.get(stockItemId) };
}

export function recipeInputs(
  recipe: Omit<Recipe, 'id' | 'name'>,
  stock: Stock,
  { hourlyRate }: Rates,
): RecipeInputs {
  return { ...recipe, ingredients: recipe.ingredients.map((row) => withItem(row, stock)), hourlyRate };
}

/** `base` is the recipe that the design names, unless that is deleted or has not arrived. */
export function designInputs(
  design: Omit<Design, 'id' | 'name'>,
  base: Recipe | undefined,
  stock: Stock,
  rates: Rates,
): DesignInputs | 'recipe' {
  if (design.baseRecipeId !== undefined && !base) return 'recipe';
  return {
    ...design,
    components: design.components.map((row) => withItem(row, stock)),
    base: base && recipeInputs(base, stock, rates),
    hourlyRate: rates.hourlyRate,
  };
}

/** Prices a recipe from today's stock prices and the business's hourly rate. */
export function priceFromStock(
  recipe: Omit<Recipe, 'id' | 'name'>,
  stock: Stock,
  rates: Rates,
): RecipePricing {
  return priceRecipe({ ...recipe, ...recipeInputs(recipe, stock, rates) }, rates.currency);
}

export function priceDesignFromStock(
  design: Omit<Design, 'id' | 'name'>,
  base: Recipe | undefined,
  stock: Stock,
  rates: Rates,
): DesignPricing {
  const inputs = designInputs(design, base, stock, rates);
  return inputs === 'recipe' ? inputs : priceDesign({ ...design, ...inputs }, rates.currency);
}
