import type { Design } from '@baker/domain';
import type { CommandContext } from '../context';
import { withUnits } from '../costing/row-units';
import { writeRecord, writeTombstone } from '../records/write';

/** Saving brings back a design that another phone deleted while it was being edited. */
export async function saveDesign(context: CommandContext, design: Design): Promise<void> {
  const components = await withUnits(context, design.components);
  await writeRecord(context, 'designs', { ...design, components, deletedAt: undefined });
}

export function deleteDesign(context: CommandContext, id: string): Promise<void> {
  return writeTombstone(context, 'designs', id);
}
