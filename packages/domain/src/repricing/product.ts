import { type Cost, designCost, type Gap, recipeCost, rowCost } from '../costing/cost';
import { designInputs, type Rates, recipeInputs, type Stock, withItem } from '../costing/from-stock';
import { type DesignPricing, type Price, priceBatch } from '../costing/pricing';
import type { Design, Recipe } from '../records/recipe';

/** Anything that the baker prices and sells. */
export type Product = Recipe | Design;
export type ProductKind = 'recipe' | 'design';

/** All that some recipes and designs take their cost from. Price them from a changed copy to see what would move. */
export interface CostSources {
  rates: Rates;
  stock: Stock;
  baseRecipes: ReadonlyMap<string, Recipe>;
}

export function isRecipe(product: Product): product is Recipe {
  return 'ingredients' in product;
}

export interface ProductName {
  id: string;
  kind: ProductKind;
  name: string;
}

export function nameOf(product: Product): ProductName {
  return { id: product.id, kind: isRecipe(product) ? 'recipe' : 'design', name: product.name };
}

function baseOf(product: Product, { baseRecipes }: CostSources): Recipe | undefined {
  return isRecipe(product) ? undefined : baseRecipes.get(product.baseRecipeId ?? '');
}

export function productCost(product: Product, sources: CostSources): Cost {
  const { stock, rates } = sources;
  if (isRecipe(product)) return recipeCost(recipeInputs(product, stock, rates));
  const inputs = designInputs(product, baseOf(product, sources), stock, rates);
  return inputs === 'recipe' ? inputs : designCost(inputs);
}

export function productPrice(product: Product, sources: CostSources): DesignPricing {
  return priceBatch(productCost(product, sources), product, undefined, sources.rates.currency);
}

/** The name of the first row, in the product or its base recipe, that has this gap. */
export function rowWithGap(product: Product, gap: Gap, sources: CostSources): string | undefined {
  const own = isRecipe(product) ? product.ingredients : product.components;
  const row = [...own, ...(baseOf(product, sources)?.ingredients ?? [])].find(
    (each) => rowCost(withItem(each, sources.stock)) === gap,
  );
  return sources.stock.get(row?.stockItemId ?? '')?.name ?? (row && 'label' in row ? row.label : undefined);
}

export type Shortfall = 'belowCost' | 'belowMargin';

export function shortfallOf({ profit, belowMargin }: Price): Shortfall | undefined {
  if (profit < 0) return 'belowCost';
  return belowMargin ? 'belowMargin' : undefined;
}
