import { z } from 'zod';
import { MEASURES } from '../costing/units';
import * as field from './fields';

const row = {
  id: field.id,
  quantity: field.positiveQuantity,
  /** The measure that the quantity was typed in, when it is not the item's own unit. */
  unit: z.enum(MEASURES).optional(),
};

const priced = {
  ...field.identity,
  name: field.name,
  labourMinutes: field.quantity.optional(),
  marginPct: field.marginPct,
  /** Always for the whole batch or design. */
  ownPrice: field.money.optional(),
  /** Set when the own price was typed for one serving, so that it is shown that way again. */
  ownPricePer: z.literal('serving').optional(),
};

export const recipeSchema = z.object({
  ...priced,
  servings: field.servings,
  overhead: field.money,
  ingredients: field.rows(z.object({ ...row, stockItemId: field.id })),
});
export type Recipe = z.infer<typeof recipeSchema>;

export const COMPONENT_CATEGORIES = ['decor', 'topper', 'icing', 'board', 'box', 'other'] as const;
export type ComponentCategory = (typeof COMPONENT_CATEGORIES)[number];

export const designSchema = z.object({
  ...priced,
  baseRecipeId: field.id.optional(),
  baseServings: field.servings.optional(),
  components: field.rows(
    z.object({
      ...row,
      category: z.enum(COMPONENT_CATEGORIES),
      stockItemId: field.id.optional(),
      label: field.name,
      unitCost: field.price.optional(),
    }),
  ),
});
export type Design = z.infer<typeof designSchema>;
