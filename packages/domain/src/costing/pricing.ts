import { type Exact, exact, fixedText, percentOf } from '../numbers/exact';
import { exactMoney, MAX_MONEY, type Money, roundMoney } from '../numbers/money';
import type { Business } from '../records/business';
import type { Recipe } from '../records/recipe';
import type { StockItem } from '../records/stock';
import { type Gap, isGap, recipeCost, type RecipeInputs } from './cost';

export interface PriceChoice {
  marginPct: string;
  ownPrice?: string;
}

export interface Price {
  cost: Money;
  /** Cost plus margin. */
  sellPrice: Money;
  /** The own price where there is one, else the sell price. */
  charged: Money;
  profit: Money;
  /** Profit as a percentage of what is charged. Null at a price of 0. */
  profitSharePct: string | null;
  /** Null without an own price, or at a cost of 0. */
  ownMarginPct: string | null;
  belowMargin: boolean;
}

export interface RecipePrice extends Price {
  costPerServing: Money;
  sellPerServing: Money;
  chargedPerServing: Money;
}

function withMargin(cost: Exact, marginPct: string): Exact {
  return cost.add(percentOf(cost, marginPct));
}

/** The margin is added to cost: 50% on 40.00 sells at 60.00. Each figure is rounded once, from exact values. */
export function priceOf(exactCost: Exact, { marginPct, ownPrice }: PriceChoice, currency: string): Price {
  const cost = roundMoney(exactCost, currency);
  const sellPrice = roundMoney(withMargin(exactCost, marginPct), currency);
  const charged = ownPrice === undefined ? sellPrice : roundMoney(exact(ownPrice), currency);
  const profit = charged - cost;
  const hasOwnMargin = ownPrice !== undefined && exactCost.gt(0);
  return {
    cost,
    sellPrice,
    charged,
    profit,
    profitSharePct: charged === 0 ? null : fixedText(exact(profit).div(charged).mul(100), 1),
    ownMarginPct: hasOwnMargin ? fixedText(exactMoney(charged).div(exactCost).sub(1).mul(100), 1) : null,
    belowMargin: charged < sellPrice,
  };
}

export type RecipePricing = RecipePrice | Gap | 'tooLarge';

export function priceRecipe(recipe: RecipeInputs & PriceChoice, currency: string): RecipePricing {
  const cost = recipeCost(recipe);
  if (isGap(cost)) return cost;
  const sell = withMargin(cost, recipe.marginPct);
  if (sell.gt(exactMoney(MAX_MONEY))) return 'tooLarge';
  const perServing = (batch: Exact): Money => roundMoney(batch.div(recipe.servings), currency);
  return {
    ...priceOf(cost, recipe, currency),
    costPerServing: perServing(cost),
    sellPerServing: perServing(sell),
    chargedPerServing: perServing(recipe.ownPrice === undefined ? sell : exact(recipe.ownPrice)),
  };
}

/** Prices a recipe from today's stock prices and the business's hourly rate. */
export function priceFromStock(
  recipe: Omit<Recipe, 'id' | 'name'>,
  stock: ReadonlyMap<string, StockItem>,
  { currency, hourlyRate }: Pick<Business, 'currency' | 'hourlyRate'>,
): RecipePricing {
  const ingredients = recipe.ingredients.map((row) => ({ ...row, item: stock.get(row.stockItemId) }));
  return priceRecipe({ ...recipe, ingredients, hourlyRate }, currency);
}
