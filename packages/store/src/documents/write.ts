import { type DocumentStep, type SalesDocument, type Statement, statusAfter } from '@baker/domain';
import type { CommandContext } from '../context';
import { refreshFigures } from '../records/figures-cache';
import { writeRecord } from '../records/write';

export async function writeDocument(context: CommandContext, document: SalesDocument): Promise<void> {
  await writeRecord(context, 'documents', { ...document, deletedAt: undefined });
  await refreshFigures(context, document.id);
}

export function writeStep(
  context: CommandContext,
  { document }: Statement,
  step: DocumentStep,
): Promise<void> {
  return writeDocument(context, { ...document, status: statusAfter(document, step) });
}
