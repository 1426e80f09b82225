import type { Kysely } from 'kysely';
import type { Tables } from '../../common/database/tables';

/** 0 for an account with no records. */
export async function lastStamp(database: Kysely<Tables>, accountId: string): Promise<number> {
  const push = await database
    .selectFrom('pushes')
    .select('last_stamp')
    .where('account_id', '=', accountId)
    .orderBy('last_stamp', 'desc')
    .limit(1)
    .executeTakeFirst();
  return push?.last_stamp ?? 0;
}

/** Stamps follow the clock, so those that a restore from a backup has lost are not issued again. */
export function firstStampAfter(last: number, now: Date): number {
  return Math.max(last + 1, now.getTime() * 1000);
}

export async function wasIssued(
  database: Kysely<Tables>,
  accountId: string,
  stamp: number,
): Promise<boolean> {
  const push = await database
    .selectFrom('pushes')
    .select('first_stamp')
    .where('account_id', '=', accountId)
    .where('last_stamp', '>=', stamp)
    .orderBy('last_stamp')
    .limit(1)
    .executeTakeFirst();
  return push !== undefined && push.first_stamp <= stamp;
}
