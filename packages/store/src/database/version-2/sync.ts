export const SYNC: readonly string[] = [
  "create index recordsToPush on records (updatedAt) where syncState = 'local'",
  'create index documentsByNumber on documentFigures (number, kind, status)',
  `create table syncCursor (
    since integer not null,
    clockOffsetMs integer not null,
    syncedAt text
  ) strict`,
  'insert into syncCursor values (0, 0, null)',
  'create table outbox (versions text not null, batch text not null) strict',
  `create table refusedWrites (
    writeId text primary key,
    type text not null,
    id text not null,
    message text not null
  ) strict`,
  'create table photos (key text primary key, pending text) strict',
  'create index photosPending on photos (pending) where pending is not null',
];
