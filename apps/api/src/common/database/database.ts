import { Kysely, type Transaction } from 'kysely';
import type { Tables } from './tables';

export type Work = Transaction<Tables>;

export class Database extends Kysely<Tables> {
  /** Runs work in a transaction that no other for this account overlaps, even in another process. */
  withAccountLock<Result>(accountId: string, run: (work: Work) => Promise<Result>): Promise<Result> {
    return this.transaction().execute(async (work) => {
      // Writing the row, even unchanged, is the one lock that both databases hold until commit.
      await work
        .updateTable('accounts')
        .set((row) => ({ created_at: row.ref('created_at') }))
        .where('id', '=', accountId)
        .execute();
      return run(work);
    });
  }
}
