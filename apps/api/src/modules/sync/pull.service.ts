import { type PullAnswer, SYNC_LIMITS } from '@baker/domain';
import { Injectable } from '@nestjs/common';
import { Database } from '../../common/database/database';
import type { Caller } from '../auth/sign-ins.service';
import { lastStamp, wasIssued } from './stamps';

const PAGE_BYTES = 4 * 1024 * 1024;

/** Needs no lock: stamps are committed in order, and a record that changes meanwhile moves to a later page. */
@Injectable()
export class PullService {
  constructor(private readonly database: Database) {}

  /** A `PullAnswer` as JSON, joined from the stored text of its records. */
  async pageAfter({ account, series }: Caller, since: number): Promise<string> {
    const restored = since > 0 && !(await wasIssued(this.database, account.id, since));
    const until = await this.endOfPage(account.id, since, SYNC_LIMITS.records);
    const lists = until > since ? await this.listsBetween(account.id, since, until) : [];
    const rest: Omit<PullAnswer, 'records'> = {
      until,
      hasMore: until < (await lastStamp(this.database, account.id)),
      serverTime: new Date().toISOString(),
      series,
      total: since === 0 ? await this.count(account.id) : undefined,
      restored: restored || undefined,
    };
    return `{"records":{${lists.join()}},${JSON.stringify(rest).slice(1)}`;
  }

  /** Reads only the index, so no body is loaded that does not fit. */
  private async endOfPage(accountId: string, since: number, most: number): Promise<number> {
    const candidates = this.database
      .selectFrom('records')
      .select(['stamp', 'bytes'])
      .where('account_id', '=', accountId)
      .where('stamp', '>', since)
      .orderBy('stamp')
      .limit(most);
    const { until, bytes } = await this.database
      .selectFrom(candidates.as('page'))
      .select(({ fn }) => [
        fn.max<number | null>('stamp').as('until'),
        fn.sum<number | null>('bytes').as('bytes'),
      ])
      .executeTakeFirstOrThrow();
    if (bytes === null || bytes <= PAGE_BYTES) return until ?? since;
    return this.endOfPage(accountId, since, Math.floor((most * PAGE_BYTES) / bytes));
  }

  private async listsBetween(accountId: string, since: number, until: number): Promise<string[]> {
    const rows = await this.database
      .selectFrom('records')
      .select(['type', 'body'])
      .where('account_id', '=', accountId)
      .where('stamp', '>', since)
      .where('stamp', '<=', until)
      .orderBy('stamp')
      .execute();
    const bodiesByType: Record<string, string[]> = {};
    for (const { type, body } of rows) (bodiesByType[type] ??= []).push(body);
    return Object.entries(bodiesByType).map(([type, bodies]) => `"${type}":[${bodies.join()}]`);
  }

  private async count(accountId: string): Promise<number> {
    const { total } = await this.database
      .selectFrom('records')
      .select(({ fn }) => fn.countAll<number>().as('total'))
      .where('account_id', '=', accountId)
      .executeTakeFirstOrThrow();
    return total;
  }
}
