import { nameOf, type ProductName } from '@baker/domain';
import type { QueryContext } from '../context';
import { usersOfStockItem } from '../costing/uses';

/** The recipes, and then the designs, that have a row of this item. */
export async function stockItemUses(context: QueryContext, id: string): Promise<ProductName[]> {
  const { recipes, designs } = await usersOfStockItem(context, id);
  return [...recipes, ...designs].map(nameOf);
}
