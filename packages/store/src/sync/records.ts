import type { PullAnswer } from '@baker/domain';
import type { SignedInApi } from '../account/signed-in-api';
import type { Store } from '../store';
import { applyPage, offerEverythingAgain } from './inbox';
import { nextOutgoing, settleOutgoing } from './outbox';

export type RecordsApi = Pick<SignedInApi, 'pull' | 'push' | 'adoptSeries'>;

export interface PullProgress {
  pulled: number;
  /** Unknown when a first sync carries on after a break. */
  total?: number;
}

async function pushAll(store: Store, api: RecordsApi): Promise<void> {
  let outgoing = await store.transact(nextOutgoing);
  while (outgoing) {
    const sent = outgoing;
    const answer = await api.push(sent.batch);
    outgoing = await store.transact(async (context) => {
      await settleOutgoing(context, sent, answer);
      return nextOutgoing(context);
    });
  }
}

/** Answers with the last page. */
async function pullAll(
  store: Store,
  api: RecordsApi,
  onPage: (progress: PullProgress) => void,
): Promise<PullAnswer> {
  const { since } = await store.transact(({ db }) =>
    db.selectFrom('syncCursor').select('since').executeTakeFirstOrThrow(),
  );
  let page = await api.pull(since);
  store.noteServerTime(page.serverTime);

  const { total } = page;
  let pulled = 0;
  const keep = async (arrived: PullAnswer): Promise<void> => {
    const count = Object.values(arrived.records).reduce((sum, list) => sum + list.length, 0);
    if (count === 0) return;
    await store.transact((context) => applyPage(context, arrived));
    pulled += count;
    onPage({ pulled, total });
  };
  while (page.hasMore && !page.restored) {
    // The next page travels while this one is stored. Both settle first, so that neither outlives the sync.
    const steps: [Promise<PullAnswer>, Promise<void>] = [api.pull(page.until), keep(page)];
    await Promise.allSettled(steps);
    [page] = await Promise.all(steps);
  }
  if (!page.restored) await keep(page);
  return page;
}

/** Run one at a time. No pull starts while a push is unanswered, so the cursor never passes the winner of a lost one. */
export async function syncRecords(
  store: Store,
  api: RecordsApi,
  onPage: (progress: PullProgress) => void = () => undefined,
): Promise<void> {
  await pushAll(store, api);
  const { restored, series } = await pullAll(store, api, onPage);
  if (restored) {
    await store.transact(offerEverythingAgain);
    return syncRecords(store, api, onPage);
  }
  await store.transact(({ db, moment, clockOffsetMs }) =>
    db.updateTable('syncCursor').set({ syncedAt: moment.now, clockOffsetMs }).execute(),
  );
  // Only now is the highest number of a series that was taken over known here.
  if (series !== null) await api.adoptSeries(series);
}
