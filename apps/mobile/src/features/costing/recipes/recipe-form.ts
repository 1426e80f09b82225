import {
  type Business,
  field,
  type Formatter,
  type Measure,
  MEASURES,
  type Recipe,
  type StockItem,
} from '@baker/domain';
import { z } from 'zod';
import {
  numberInput,
  orBlank,
  orZero,
  typedAmount,
  typedOrBlank,
  unlessZero,
  wholeInput,
} from '@/forms/inputs';

export interface TypedIngredient {
  id: string;
  stockItemId: string;
  quantity: string;
  unit: Measure;
}

export interface TypedRecipe extends Record<
  'name' | 'servings' | 'marginPct' | 'ownPrice' | 'overhead' | 'labourMinutes',
  string
> {
  ingredients: TypedIngredient[];
}

export type RecipeNumbers = Omit<Recipe, 'id' | 'name'>;

export interface RecipeForm {
  whole: z.ZodType<Recipe, TypedRecipe>;
  /** For the live price, which does not wait for a name. */
  numbers: z.ZodType<RecipeNumbers>;
  quantity: z.ZodType<string, string>;
}

export function recipeForm(id: string, format: Formatter): RecipeForm {
  const money = numberInput(format, 'money');
  const quantity = numberInput(format, 'quantity', field.positiveQuantity);
  const numbers = z.object({
    servings: wholeInput(format, field.servings),
    marginPct: numberInput(format, 'percent', field.marginPct),
    ownPrice: orBlank(money),
    overhead: orZero(money),
    labourMinutes: orBlank(numberInput(format, 'quantity')),
    ingredients: field.rows(
      z.object({ id: field.id, stockItemId: field.id, quantity, unit: z.enum(MEASURES) }),
    ),
  });
  return {
    numbers,
    quantity,
    whole: numbers.extend({ name: field.name }).transform((recipe) => ({ ...recipe, id })),
  };
}

export function typedRecipe(
  recipe: Recipe | null,
  stock: ReadonlyMap<string, StockItem>,
  business: Business,
  format: Formatter,
): TypedRecipe {
  return {
    name: recipe?.name ?? '',
    servings: String(recipe?.servings ?? 1),
    marginPct: format.number(recipe?.marginPct ?? business.marginPct),
    ownPrice: typedAmount(format, recipe?.ownPrice),
    overhead: typedAmount(format, unlessZero(recipe?.overhead)),
    labourMinutes: typedOrBlank(format, recipe?.labourMinutes),
    ingredients: (recipe?.ingredients ?? []).map(({ id, stockItemId, quantity, unit }) => ({
      id,
      stockItemId,
      quantity: format.number(quantity),
      unit: unit ?? stock.get(stockItemId)?.unit ?? 'g',
    })),
  };
}
