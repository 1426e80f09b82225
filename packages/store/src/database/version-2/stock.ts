export const STOCK: readonly string[] = [
  'create table lowStockAlerts (id text primary key) strict',
  // What was low before there were alerts is no news.
  'insert into lowStockAlerts select id from stockLevels where low = 1',
  `create index purchasesByItem on records (parentId, body ->> 'round')
    where type = 'stockMoves' and body ->> 'round' is not null`,
  `create index openShoppingLines on records (type, parentId, deletedAt)
    where type = 'shoppingLines' and deletedAt is null`,
];
