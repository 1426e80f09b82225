import { z } from 'zod';
import { MEASURES, STOCK_UNITS } from '../costing/units';
import * as field from './fields';

export const stockItemSchema = z.object({
  ...field.identity,
  name: field.name,
  kind: z.enum(['ingredient', 'supply']),
  unit: z.enum(STOCK_UNITS),
  packSize: field.positiveQuantity,
  /** The measure that the pack size was typed in, when it is not `unit`. */
  packUnit: z.enum(MEASURES).optional(),
  packPrice: field.price.optional(),
  gramsPerCup: field.positiveQuantity.optional(),
  gramsEach: field.positiveQuantity.optional(),
  lowThreshold: field.quantity.optional(),
  barcode: field.shortText.optional(),
});
export type StockItem = z.infer<typeof stockItemSchema>;

/** A count sets what is on hand and an adjustment moves it, so changes from two phones both count. */
export const stockMoveSchema = z.object({
  ...field.identity,
  stockItemId: field.id,
  kind: z.enum(['count', 'adjustment']),
  quantity: field.signedQuantity,
  createdAt: field.instant,
});
export type StockMove = z.infer<typeof stockMoveSchema>;

export const shoppingLineSchema = z.object({
  ...field.identity,
  stockItemId: field.id.optional(),
  label: field.name,
  quantity: field.quantity,
  checked: z.boolean(),
});
export type ShoppingLine = z.infer<typeof shoppingLineSchema>;
