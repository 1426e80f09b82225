import { inNewUnit, type StockItem } from '@baker/domain';
import type { CommandContext } from '../context';
import { withUnits } from '../costing/row-units';
import { usersOfStockItem } from '../costing/uses';
import type { StockLevel } from '../records/stock-cache';
import { writeRecord } from '../records/write';
import { nameUnitOfMoves } from '../stock/moves';

/**
 * Call it before the item is written: whatever leans on the old unit is made to name it.
 * Answers with the item to store, or refuses.
 */
export async function prepareUnitChange(
  context: CommandContext,
  { item: earlier, onHand }: StockLevel,
  wanted: StockItem,
  recounted: boolean,
): Promise<StockItem> {
  const { recipes, designs } = await usersOfStockItem(context, earlier.id);
  const rows = [
    ...recipes.flatMap(({ ingredients }) => ingredients),
    ...designs.flatMap(({ components }) => components),
  ].filter((row) => row.stockItemId === earlier.id);
  const usedIn = [...new Set(rows.map((row) => row.unit ?? earlier.unit))];
  const item = inNewUnit({ earlier, wanted, usedIn, keepsCount: onHand !== undefined && !recounted });

  const leansOnUnit = (row: { stockItemId?: string; unit?: string }): boolean =>
    row.stockItemId === earlier.id && row.unit === undefined;
  for (const recipe of recipes.filter(({ ingredients }) => ingredients.some(leansOnUnit))) {
    await writeRecord(context, 'recipes', {
      ...recipe,
      ingredients: await withUnits(context, recipe.ingredients),
    });
  }
  for (const design of designs.filter(({ components }) => components.some(leansOnUnit))) {
    await writeRecord(context, 'designs', {
      ...design,
      components: await withUnits(context, design.components),
    });
  }
  await nameUnitOfMoves(context, earlier);
  return item;
}
