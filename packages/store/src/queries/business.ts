import type { Business } from '@baker/domain';
import type { QueryContext } from '../context';
import { readBusiness } from '../records/read';

/** Null until the baker has set the business up. */
export async function business(context: QueryContext): Promise<Business | null> {
  return (await readBusiness(context)) ?? null;
}

export async function hasDocuments({ db }: QueryContext): Promise<boolean> {
  return (await db.selectFrom('documentFigures').select('id').limit(1).execute()).length > 0;
}
