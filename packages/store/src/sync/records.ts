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
  let { since } = await store.transact(({ db }) =>
    db.selectFrom('syncCursor').select('since').executeTakeFirstOrThrow(),
  );
  let page = await api.pull(since);
  store.noteServerTime(page.serverTime);
  if (page.restored) return page;

  const progress = { pulled: 0, total: page.total };
  for (;;) {
    const arrived = page;
    const count = Object.values(arrived.records).reduce((sum, list) => sum + list.length, 0);
    // The next page travels while this one is stored. Both are awaited, so that neither outlives the sync.
    const [next, stored] = await Promise.allSettled([
      arrived.hasMore ? api.pull(arrived.until) : undefined,
      count > 0 && store.transact((context) => applyPage(context, since, arrived)),
    ]);
    if (stored.status === 'rejected') throw stored.reason;
    progress.pulled += count;
    if (count > 0) onPage({ ...progress });
    if (next.status === 'rejected') throw next.reason;
    if (!next.value || next.value.restored) return next.value ?? arrived;
    since = arrived.until;
    page = next.value;
  }
}

/** Pushes all that waits, then pulls all that is new. Run one at a time. */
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
