import { type Business, type RecordOf, type RecordType, Refusal } from '@baker/domain';
import type { QueryContext } from '../context';

export function parseBodies<Type extends RecordType>(rows: readonly { body: string }[]): RecordOf<Type>[] {
  return rows.map(({ body }) => JSON.parse(body) as RecordOf<Type>);
}

/** Deleted records too: an old invoice still names its archived client. */
export async function readRecord<Type extends RecordType>(
  { db }: QueryContext,
  type: Type,
  id: string,
): Promise<RecordOf<Type> | undefined> {
  const rows = await db
    .selectFrom('records')
    .select('body')
    .where('type', '=', type)
    .where('id', '=', id)
    .execute();
  return parseBodies<Type>(rows)[0];
}

export async function readChildren<Type extends RecordType>(
  { db }: QueryContext,
  type: Type,
  parentIds: readonly string[],
): Promise<RecordOf<Type>[]> {
  return parseBodies<Type>(
    await db
      .selectFrom('records')
      .select('body')
      .where('type', '=', type)
      .where('parentId', 'in', parentIds)
      .execute(),
  );
}

/** Every record of a named type that is not deleted, in order of name. */
export async function readByName<Type extends RecordType>(
  { db }: QueryContext,
  type: Type,
): Promise<RecordOf<Type>[]> {
  return parseBodies<Type>(
    await db
      .selectFrom('records')
      .select('body')
      .where('type', '=', type)
      .where('nameKey', 'is not', null)
      .where('deletedAt', 'is', null)
      .orderBy('nameKey')
      .execute(),
  );
}

export async function readBusiness(context: QueryContext): Promise<Business | undefined> {
  return (await readByName(context, 'businesses'))[0];
}

export async function requireBusiness(context: QueryContext): Promise<Business> {
  const business = await readBusiness(context);
  if (!business) throw new Refusal('business-missing');
  return business;
}
