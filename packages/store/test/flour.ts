import { randomUUID } from 'node:crypto';
import { recipeOf } from './bakes';

export const FLOUR = {
  id: randomUUID(),
  name: 'Flour',
  kind: 'ingredient',
  unit: 'g',
  packSize: '1000',
  packPrice: '2.00',
} as const;

/** A recipe with 500 g of it, which costs 1.00. */
export function flourRecipe(name: string, changes = {}) {
  const ingredients = [{ id: randomUUID(), stockItemId: FLOUR.id, quantity: '500' }];
  return recipeOf(name, { ingredients, ...changes });
}
