// Each starts with the type, or SQLite would prefer the primary key. The expressions are those of orders/sql.ts.
const ON_ORDERS = "where type = 'orders' and deletedAt is null";

export const ORDERS: readonly string[] = [
  `create index ordersByDue on records
    (type, unixepoch(body ->> 'dueAt'), body ->> 'stage', body ->> 'clientId', nameKey) ${ON_ORDERS}`,
  `create index ordersByStage on records
    (type, body ->> 'stage', unixepoch(body ->> 'dueAt'), body ->> 'clientId', nameKey) ${ON_ORDERS}`,
  `create index ordersByClient on records (type, body ->> 'clientId', unixepoch(body ->> 'dueAt')) ${ON_ORDERS}`,
  `create index documentsByOrder on records (type, body ->> 'orderId', id)
    where type = 'documents' and body ->> 'orderId' is not null`,
];
