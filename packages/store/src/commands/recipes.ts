import type { Recipe } from '@baker/domain';
import type { CommandContext } from '../context';
import { withUnits } from '../costing/row-units';
import { designsOn } from '../costing/uses';
import { writeRecord, writeTombstone } from '../records/write';

/** Saving brings back a recipe that another phone deleted while it was being edited. */
export async function saveRecipe(context: CommandContext, recipe: Recipe): Promise<void> {
  const ingredients = await withUnits(context, recipe.ingredients);
  await writeRecord(context, 'recipes', { ...recipe, ingredients, deletedAt: undefined });
}

/** Deletes the recipe unless designs are built on it, and names those that are. */
export async function deleteRecipe(context: CommandContext, id: string): Promise<{ usedIn: string[] }> {
  const usedIn = (await designsOn(context, [id])).map((design) => design.name);
  if (usedIn.length === 0) await writeTombstone(context, 'recipes', id);
  return { usedIn };
}
