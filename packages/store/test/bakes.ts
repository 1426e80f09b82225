import { randomUUID } from 'node:crypto';
import { BUSINESS, openBakery } from './phone';

export const BUTTER = {
  id: randomUUID(),
  name: 'Butter',
  kind: 'ingredient',
  unit: 'g',
  packSize: '250',
  packPrice: '2.50',
} as const;

export function butterRow(quantity: string, changes = {}) {
  return { id: randomUUID(), stockItemId: BUTTER.id, quantity, ...changes };
}

export function recipeOf(name: string, changes = {}) {
  const ingredients = [butterRow('500')];
  return { id: randomUUID(), name, servings: 10, overhead: '0', marginPct: '50', ingredients, ...changes };
}

export function designOf(name: string, changes = {}) {
  const topper = { id: randomUUID(), category: 'topper', label: 'Topper', quantity: '1', unitCost: '4' };
  return { id: randomUUID(), name, marginPct: '50', components: [topper], ...changes };
}

export function buttercream(quantity: string) {
  return butterRow(quantity, { category: 'icing', label: 'Buttercream' });
}

/** A bakery at 12.00 an hour with 500 g of butter in stock, and these recipes and designs. */
export async function bakeryWith(...products) {
  const phone = await openBakery();
  await phone.run('saveBusiness', { ...BUSINESS, hourlyRate: '12.00' });
  await phone.run('saveStockItem', { item: BUTTER, onHand: '500' });
  for (const product of products) await phone.run(product.ingredients ? 'saveRecipe' : 'saveDesign', product);
  return phone;
}
