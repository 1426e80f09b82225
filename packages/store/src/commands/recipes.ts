import type { Recipe } from '@baker/domain';
import type { CommandContext } from '../context';
import { readRecord } from '../records/read';
import { writeRecord, writeTombstone } from '../records/write';

export async function saveRecipe(context: CommandContext, recipe: Recipe): Promise<void> {
  const ingredients = [];
  for (const row of recipe.ingredients) {
    // Each row names its unit, so that 500 g stays 500 g if the item is later kept in kilograms.
    const unit = row.unit ?? (await readRecord(context, 'stockItems', row.stockItemId))?.unit;
    ingredients.push({ ...row, unit });
  }
  await writeRecord(context, 'recipes', { ...recipe, ingredients });
}

export function deleteRecipe(context: CommandContext, id: string): Promise<void> {
  return writeTombstone(context, 'recipes', id);
}
