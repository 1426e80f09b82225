import type { Client } from '@baker/domain';
import type { CommandContext } from '../context';
import { readRecord } from '../records/read';
import { writeRecord, writeTombstone } from '../records/write';

export type ClientDraft = Omit<Client, 'createdAt'>;

export async function saveClient(context: CommandContext, draft: ClientDraft): Promise<void> {
  const earlier = await readRecord(context, 'clients', draft.id);
  await writeRecord(context, 'clients', { ...draft, createdAt: earlier?.createdAt ?? context.moment.now });
}

/** The client leaves the lists. Their documents, and what they owe, stay. */
export function deleteClient(context: CommandContext, id: string): Promise<void> {
  return writeTombstone(context, 'clients', id);
}
