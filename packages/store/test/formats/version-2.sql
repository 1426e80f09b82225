-- An account’s file as version 2 wrote it. Never edit or regenerate this: phones hold files like it.
pragma user_version = 2;
CREATE TABLE records (
      type text not null,
      id text not null,
      body text not null,
      name text,
      nameKey text,
      parentId text,
      deletedAt text,
      updatedAt text not null,
      syncState text not null,
      writeId text not null,
      baseWriteId text,
      primary key (type, id)
    ) strict;
CREATE INDEX recordsByParent on records (type, parentId) where parentId is not null;
CREATE INDEX recordsByName on records (type, nameKey, deletedAt, id, name) where nameKey is not null;
CREATE TABLE numberSeries (
      kind text not null,
      series text not null,
      lastSequence integer not null,
      primary key (kind, series)
    ) strict;
CREATE TABLE documentFigures (
      id text primary key,
      kind text not null,
      number text not null,
      numberKey text not null,
      clientId text not null,
      status text not null,
      issueDate text not null,
      dueDate text,
      createdAt text not null,
      total integer not null,
      paid integer not null,
      balance integer not null,
      owed integer not null,
      toRefund integer not null,
      depositDue integer not null,
      depositDueDate text
    ) strict;
CREATE INDEX documentsByKind on documentFigures (kind, issueDate, createdAt, numberKey, clientId);
CREATE INDEX documentsByStatus on documentFigures (kind, status, issueDate, createdAt);
CREATE INDEX documentsByClient on documentFigures (clientId, issueDate, createdAt);
CREATE INDEX documentsOwed on documentFigures (dueDate, createdAt, owed, depositDue, depositDueDate, id) where owed > 0;
CREATE INDEX documentsOwedByKind on documentFigures (kind, issueDate, createdAt) where owed > 0;
CREATE INDEX documentsToRefund on documentFigures (kind, issueDate, createdAt) where toRefund > 0;
CREATE TABLE takings (
      entryId text primary key,
      documentId text not null,
      paidOn text not null,
      createdAt text not null,
      method text not null,
      amount integer not null,
      tip integer not null,
      refund integer not null
    ) strict;
CREATE INDEX takingsByDocument on takings (documentId);
CREATE INDEX takingsByDay on takings (paidOn, createdAt, amount, tip, refund);
CREATE INDEX paymentsByRecency on takings (createdAt) where amount > 0;
CREATE TABLE stockLevels (
      id text primary key,
      onHand text,
      low integer not null
    ) strict;
CREATE INDEX stockByLowness on stockLevels (low);
CREATE INDEX recordsToPush on records (updatedAt) where syncState = 'local';
CREATE INDEX documentsByNumber on documentFigures (number, kind, status);
CREATE TABLE syncCursor (
    since integer not null,
    clockOffsetMs integer not null,
    syncedAt text
  ) strict;
CREATE TABLE outbox (versions text not null, batch text not null) strict;
CREATE TABLE refusedWrites (
    writeId text primary key,
    type text not null,
    id text not null,
    message text not null
  ) strict;
CREATE TABLE photos (key text primary key, pending text) strict;
CREATE INDEX photosPending on photos (pending) where pending is not null;
CREATE INDEX ordersByDue on records
    (type, unixepoch(body ->> 'dueAt'), body ->> 'stage', body ->> 'clientId', nameKey) where type = 'orders' and deletedAt is null;
CREATE INDEX ordersByStage on records
    (type, body ->> 'stage', unixepoch(body ->> 'dueAt'), body ->> 'clientId', nameKey) where type = 'orders' and deletedAt is null;
CREATE INDEX ordersByClient on records (type, body ->> 'clientId', unixepoch(body ->> 'dueAt')) where type = 'orders' and deletedAt is null;
CREATE INDEX documentsByOrder on records (type, body ->> 'orderId', id)
    where type = 'documents' and body ->> 'orderId' is not null;
CREATE TABLE lowStockAlerts (id text primary key) strict;
CREATE INDEX purchasesByItem on records (parentId, body ->> 'round')
    where type = 'stockMoves' and body ->> 'round' is not null;
CREATE INDEX openShoppingLines on records (type, parentId, deletedAt)
    where type = 'shoppingLines' and deletedAt is null;
CREATE INDEX spendByClient on documentFigures (clientId, paid);
insert into records values ('businesses', '0a0a0a0a-0000-4000-8000-000000000001', '{"name":"Crumb & Co","currency":"USD","taxPct":"8","termsDays":14,"marginPct":"50","hourlyRate":"18.00","quotePrefix":"Q-","invoicePrefix":"INV-","howToPay":"Cash or transfer","id":"0a0a0a0a-0000-4000-8000-000000000001","ownerId":"0a0a0a0a-0000-4000-8000-000000000001"}', 'Crumb & Co', 'crumb & co', NULL, NULL, '2027-01-06T09:58:12.429Z', 'synced', '65763245-0c6f-4b06-84d7-48c395bd80f2', NULL);
insert into records values ('clients', '00000000-0000-4000-8000-000000000008', '{"id":"00000000-0000-4000-8000-000000000008","name":"Moved Away","createdAt":"2027-01-06T09:58:12.478Z","deletedAt":"2027-01-06T09:58:12.491Z"}', 'Moved Away', 'moved away', NULL, '2027-01-06T09:58:12.491Z', '2027-01-06T09:58:12.491Z', 'synced', 'd31b6f90-a0e8-4f87-a69c-e4ac6332314f', NULL);
insert into records values ('stockItems', '00000000-0000-4000-8000-000000000002', '{"id":"00000000-0000-4000-8000-000000000002","name":"Flour","kind":"ingredient","unit":"g","packSize":"1000","packPrice":"2.00","lowThreshold":"500","barcode":"5012345678900"}', 'Flour', 'flour', NULL, NULL, '2027-01-06T09:58:12.499Z', 'synced', 'a1e1471e-93b7-44f4-8776-94bd0575a07c', NULL);
insert into records values ('stockMoves', 'ac7e1479-c22c-4d0b-9501-c785ebc71cf0', '{"id":"ac7e1479-c22c-4d0b-9501-c785ebc71cf0","stockItemId":"00000000-0000-4000-8000-000000000002","kind":"count","quantity":"500","unit":"g","createdAt":"2027-01-06T09:58:12.499Z"}', NULL, NULL, '00000000-0000-4000-8000-000000000002', NULL, '2027-01-06T09:58:12.499Z', 'synced', '42fa8a36-a9ab-450e-a8f1-9b59b263b53f', NULL);
insert into records values ('stockMoves', '00000000-0000-4000-8000-000000000009', '{"id":"00000000-0000-4000-8000-000000000009","stockItemId":"00000000-0000-4000-8000-000000000002","kind":"adjustment","quantity":"-300","unit":"g","createdAt":"2027-01-06T09:58:12.551Z"}', NULL, NULL, '00000000-0000-4000-8000-000000000002', NULL, '2027-01-06T09:58:12.551Z', 'synced', '0fe5c09a-02b0-408a-984c-3563ee615158', NULL);
insert into records values ('recipes', '00000000-0000-4000-8000-000000000003', '{"id":"00000000-0000-4000-8000-000000000003","name":"Sponge","servings":10,"overhead":"0","labourMinutes":"30","marginPct":"50","ownPrice":"18.00","ingredients":[{"id":"00000000-0000-4000-8000-000000000031","stockItemId":"00000000-0000-4000-8000-000000000002","quantity":"500","unit":"g"}]}', 'Sponge', 'sponge', NULL, NULL, '2027-01-06T09:58:12.571Z', 'synced', '5d634649-7db6-4c25-8ea1-4d631f9a36f3', NULL);
insert into records values ('designs', '00000000-0000-4000-8000-000000000004', '{"id":"00000000-0000-4000-8000-000000000004","name":"Rose cake","baseRecipeId":"00000000-0000-4000-8000-000000000003","baseServings":20,"marginPct":"50","components":[{"id":"00000000-0000-4000-8000-000000000041","category":"decor","label":"Sugar roses","quantity":"5","unitCost":"2.00"}]}', 'Rose cake', 'rose cake', NULL, NULL, '2027-01-06T09:58:12.591Z', 'synced', '8349f366-35ea-4d8e-8d57-7ce68956adba', NULL);
insert into records values ('shoppingLines', '00000000-0000-4000-8000-000000000005', '{"id":"00000000-0000-4000-8000-000000000005","label":"Candles","quantity":"12","checked":true}', NULL, NULL, NULL, NULL, '2027-01-06T09:58:12.597Z', 'synced', '444b970a-c399-4daa-9ad5-393d4be7fad3', NULL);
insert into records values ('orders', '00000000-0000-4000-8000-000000000006', '{"id":"00000000-0000-4000-8000-000000000006","clientId":"00000000-0000-4000-8000-000000000001","title":"Birthday","dueAt":"2027-01-20T12:00:00.000Z","fulfilment":"pickup","price":"100.00","items":[{"id":"00000000-0000-4000-8000-000000000061","designId":"00000000-0000-4000-8000-000000000004","label":"Rose cake","quantity":"2","unitPrice":"50.00","unitCost":"30.00"}],"stage":"Confirmed","createdAt":"2027-01-06T09:58:12.599Z"}', 'Birthday', 'birthday', NULL, NULL, '2027-01-06T09:58:12.626Z', 'synced', '8c9c7419-d863-4b86-b04a-2862609c0694', NULL);
insert into records values ('payments', '00000000-0000-4000-8000-000000000020', '{"id":"00000000-0000-4000-8000-000000000020","documentId":"00000000-0000-4000-8000-000000000010","kind":"payment","amount":"54.00","paidOn":"2027-01-06","method":"transfer","history":[],"createdAt":"2027-01-06T09:58:12.712Z"}', NULL, NULL, '00000000-0000-4000-8000-000000000010', NULL, '2027-01-06T09:58:12.712Z', 'synced', '0f574cc3-080d-486a-b28f-751c5a3326a7', NULL);
insert into records values ('documents', '00000000-0000-4000-8000-000000000010', '{"id":"00000000-0000-4000-8000-000000000010","kind":"quote","clientId":"00000000-0000-4000-8000-000000000001","orderId":"00000000-0000-4000-8000-000000000006","issueDate":"2027-01-06","validUntil":"2027-01-20","lines":[{"id":"00000000-0000-4000-8000-000000000011","description":"Rose cake","quantity":"2","unitPrice":"50.00","unitCost":"30.00","productKey":"00000000-0000-4000-8000-000000000004","photoKey":"00000000-0000-4000-8000-000000000007"}],"discountType":"pct","discountValue":"0","taxPct":"8","shipping":"0","terms":"","deposit":{"type":"pct","value":"50"},"number":"Q-0001","series":"","sequence":1,"status":"accepted","createdAt":"2027-01-06T09:58:12.638Z"}', NULL, NULL, NULL, NULL, '2027-01-06T09:58:12.712Z', 'synced', '6d9d1745-9761-4706-8aac-e123fa97961e', NULL);
insert into records values ('documents', 'ba2ff248-893d-50cf-830f-952528eadf05', '{"clientId":"00000000-0000-4000-8000-000000000001","orderId":"00000000-0000-4000-8000-000000000006","lines":[{"id":"00000000-0000-4000-8000-000000000011","description":"Rose cake","quantity":"2","unitPrice":"50.00","unitCost":"30.00","productKey":"00000000-0000-4000-8000-000000000004","photoKey":"00000000-0000-4000-8000-000000000007"}],"discountType":"pct","discountValue":"0","taxPct":"8","shipping":"0","terms":"","series":"","sequence":1,"number":"INV-0001","id":"ba2ff248-893d-50cf-830f-952528eadf05","kind":"invoice","status":"unpaid","sourceQuoteId":"00000000-0000-4000-8000-000000000010","issueDate":"2027-01-06","dueDate":"2027-01-20","deposit":{"type":"pct","value":"50"},"createdAt":"2027-01-06T09:58:12.755Z"}', NULL, NULL, NULL, NULL, '2027-01-06T09:58:12.755Z', 'synced', '62cede5f-26a2-4ac7-b738-be934d8f6554', NULL);
insert into records values ('conflicts', '48f37b05-7c40-501d-b9df-a5a4ca349c00', '{"id":"48f37b05-7c40-501d-b9df-a5a4ca349c00","recordType":"clients","recordId":"00000000-0000-4000-8000-000000000001","losing":{"id":"00000000-0000-4000-8000-000000000001","name":"Zoë O’Neil","createdAt":"2027-01-06T09:58:12.466Z","notes":"No nuts","updatedAt":"2027-01-06T09:58:13.128Z","syncState":"synced","writeId":"39a1b1f6-4e4c-4294-9d48-d35af6160e47","baseWriteId":"330cc689-561f-4015-956c-15460e7d86a4"},"createdAt":"2027-01-06T09:58:13.437Z"}', NULL, NULL, '00000000-0000-4000-8000-000000000001', NULL, '2027-01-06T09:58:13.437Z', 'synced', '48f37b05-7c40-501d-b9df-a5a4ca349c00', NULL);
insert into records values ('clients', '00000000-0000-4000-8000-000000000001', '{"id":"00000000-0000-4000-8000-000000000001","name":"Zoë O’Neil","createdAt":"2027-01-06T09:58:12.466Z","notes":"No nuts or sesame"}', 'Zoë O’Neil', 'zoe o''neil', NULL, NULL, '2027-01-06T09:58:13.344Z', 'synced', '6658a5ed-4434-4dfa-875f-8aa82c858f50', '330cc689-561f-4015-956c-15460e7d86a4');
insert into records values ('payments', '00000000-0000-4000-8000-000000000021', '{"id":"00000000-0000-4000-8000-000000000021","documentId":"ba2ff248-893d-50cf-830f-952528eadf05","kind":"payment","amount":"20.00","tip":"1.50","paidOn":"2027-01-06","method":"card","history":[],"createdAt":"2027-01-06T09:58:13.590Z"}', NULL, NULL, 'ba2ff248-893d-50cf-830f-952528eadf05', NULL, '2027-01-06T09:58:13.564Z', 'local', '0a148290-a558-488a-baaa-c7c12df8a8f3', NULL);
insert into numberSeries values ('quote', '', 1);
insert into numberSeries values ('invoice', '', 1);
insert into documentFigures values ('00000000-0000-4000-8000-000000000010', 'quote', 'Q-0001', 'q-0001', '00000000-0000-4000-8000-000000000001', 'converted', '2027-01-06', '2027-01-20', '2027-01-06T09:58:12.638Z', 10800, 0, 0, 0, 0, 0, NULL);
insert into documentFigures values ('ba2ff248-893d-50cf-830f-952528eadf05', 'invoice', 'INV-0001', 'inv-0001', '00000000-0000-4000-8000-000000000001', 'partial', '2027-01-06', '2027-01-20', '2027-01-06T09:58:12.755Z', 10800, 7400, 3400, 3400, 0, 0, NULL);
insert into takings values ('00000000-0000-4000-8000-000000000021', 'ba2ff248-893d-50cf-830f-952528eadf05', '2027-01-06', '2027-01-06T09:58:13.590Z', 'card', 2000, 150, 0);
insert into takings values ('00000000-0000-4000-8000-000000000020', 'ba2ff248-893d-50cf-830f-952528eadf05', '2027-01-06', '2027-01-06T09:58:12.712Z', 'transfer', 5400, 0, 0);
insert into stockLevels values ('00000000-0000-4000-8000-000000000002', '200', 1);
insert into syncCursor values (1799229493437001, -25, '2027-01-06T09:58:13.589Z');
insert into photos values ('00000000-0000-4000-8000-000000000007', NULL);
