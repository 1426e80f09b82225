-- An account’s file as version 1 wrote it. Never edit or regenerate this: phones hold files like it.
pragma user_version = 1;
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
insert into records values ('businesses', '0a0a0a0a-0000-4000-8000-000000000001', '{"name":"Crumb & Co","currency":"USD","taxPct":"8","termsDays":14,"marginPct":"50","hourlyRate":"18.00","quotePrefix":"Q-","invoicePrefix":"INV-","howToPay":"Cash or transfer","contactDetails":"1 Mill Lane","id":"0a0a0a0a-0000-4000-8000-000000000001","ownerId":"0a0a0a0a-0000-4000-8000-000000000001"}', 'Crumb & Co', 'crumb & co', NULL, NULL, '2027-01-06T12:00:00.000Z', 'local', '00000000-0000-4000-8000-000000000901', NULL);
insert into records values ('clients', '00000000-0000-4000-8000-000000000001', '{"id":"00000000-0000-4000-8000-000000000001","name":"Zoë O’Neil","phone":"+1 555 0100","email":"zoe@example.com","createdAt":"2027-01-06T12:00:00.001Z"}', 'Zoë O’Neil', 'zoe o''neil', NULL, NULL, '2027-01-06T12:00:00.001Z', 'local', '00000000-0000-4000-8000-000000000902', NULL);
insert into records values ('stockItems', '00000000-0000-4000-8000-000000000002', '{"id":"00000000-0000-4000-8000-000000000002","name":"Flour","kind":"ingredient","unit":"g","packSize":"1","packUnit":"kg","packPrice":"2.00","gramsPerCup":"120","lowThreshold":"250"}', 'Flour', 'flour', NULL, NULL, '2027-01-06T12:00:00.002Z', 'local', '00000000-0000-4000-8000-000000000903', NULL);
insert into records values ('stockMoves', '00000000-0000-4000-8000-000000000904', '{"id":"00000000-0000-4000-8000-000000000904","stockItemId":"00000000-0000-4000-8000-000000000002","kind":"count","quantity":"200","createdAt":"2027-01-06T12:00:00.002Z"}', NULL, NULL, '00000000-0000-4000-8000-000000000002', NULL, '2027-01-06T12:00:00.002Z', 'local', '00000000-0000-4000-8000-000000000905', NULL);
insert into records values ('recipes', '00000000-0000-4000-8000-000000000003', '{"id":"00000000-0000-4000-8000-000000000003","name":"Sponge","servings":10,"overhead":"1.00","labourMinutes":"30","marginPct":"50","ownPrice":"18.00","ingredients":[{"id":"00000000-0000-4000-8000-000000000004","stockItemId":"00000000-0000-4000-8000-000000000002","quantity":"9/4","unit":"cup"}]}', 'Sponge', 'sponge', NULL, NULL, '2027-01-06T12:00:00.003Z', 'local', '00000000-0000-4000-8000-000000000906', NULL);
insert into records values ('payments', '00000000-0000-4000-8000-000000000020', '{"id":"00000000-0000-4000-8000-000000000020","documentId":"00000000-0000-4000-8000-000000000010","kind":"payment","amount":"38.95","paidOn":"2027-01-06","method":"transfer","history":[],"createdAt":"2027-01-06T12:00:00.005Z"}', NULL, NULL, '00000000-0000-4000-8000-000000000010', NULL, '2027-01-06T12:00:00.005Z', 'local', '00000000-0000-4000-8000-000000000908', NULL);
insert into records values ('documents', '00000000-0000-4000-8000-000000000010', '{"clientId":"00000000-0000-4000-8000-000000000001","issueDate":"2027-01-06","discountType":"pct","discountValue":"10","taxPct":"8","shipping":"5.00","terms":"Collect by noon","id":"00000000-0000-4000-8000-000000000010","kind":"quote","validUntil":"2027-02-05","deposit":{"type":"pct","value":"50","dueDate":"2027-01-13"},"lines":[{"id":"00000000-0000-4000-8000-000000000011","description":"Cake","quantity":"2","unitPrice":"30.00","unitCost":"10.54","productKey":"00000000-0000-4000-8000-000000000003"},{"id":"00000000-0000-4000-8000-000000000012","description":"Topper","quantity":"1","unitPrice":"15.00"}],"number":"Q-0001","series":"","sequence":1,"status":"accepted","createdAt":"2027-01-06T12:00:00.004Z"}', NULL, NULL, NULL, NULL, '2027-01-06T12:00:00.005Z', 'local', '00000000-0000-4000-8000-000000000909', NULL);
insert into records values ('documents', 'ba2ff248-893d-50cf-830f-952528eadf05', '{"clientId":"00000000-0000-4000-8000-000000000001","lines":[{"id":"00000000-0000-4000-8000-000000000011","description":"Cake","quantity":"2","unitPrice":"30.00","unitCost":"10.54","productKey":"00000000-0000-4000-8000-000000000003"},{"id":"00000000-0000-4000-8000-000000000012","description":"Topper","quantity":"1","unitPrice":"15.00"}],"discountType":"pct","discountValue":"10","taxPct":"8","shipping":"5.00","deposit":{"type":"pct","value":"50","dueDate":"2027-01-13"},"terms":"Collect by noon","series":"","sequence":1,"number":"INV-0001","id":"ba2ff248-893d-50cf-830f-952528eadf05","kind":"invoice","status":"unpaid","sourceQuoteId":"00000000-0000-4000-8000-000000000010","issueDate":"2027-02-01","dueDate":"2027-02-15","createdAt":"2027-02-01T12:00:00.000Z"}', NULL, NULL, NULL, NULL, '2027-02-01T12:00:00.000Z', 'local', '00000000-0000-4000-8000-000000000910', NULL);
insert into records values ('payments', '00000000-0000-4000-8000-000000000021', '{"id":"00000000-0000-4000-8000-000000000021","documentId":"ba2ff248-893d-50cf-830f-952528eadf05","kind":"payment","amount":"20.00","paidOn":"2027-02-01","method":"card","history":[{"change":"corrected","at":"2027-02-01T12:00:00.002Z","before":{"amount":"2.00","paidOn":"2027-02-01","method":"card"},"after":{"amount":"20.00","tip":"1.50","paidOn":"2027-02-01","method":"card","note":"At the door"}}],"createdAt":"2027-02-01T12:00:00.001Z","tip":"1.50","note":"At the door"}', NULL, NULL, 'ba2ff248-893d-50cf-830f-952528eadf05', NULL, '2027-02-01T12:00:00.002Z', 'local', '00000000-0000-4000-8000-000000000912', NULL);
insert into records values ('payments', '00000000-0000-4000-8000-000000000022', '{"id":"00000000-0000-4000-8000-000000000022","documentId":"ba2ff248-893d-50cf-830f-952528eadf05","kind":"payment","amount":"5.00","paidOn":"2027-02-01","method":"card","history":[{"change":"removed","at":"2027-02-01T12:00:00.004Z"}],"createdAt":"2027-02-01T12:00:00.003Z","deletedAt":"2027-02-01T12:00:00.004Z"}', NULL, NULL, 'ba2ff248-893d-50cf-830f-952528eadf05', '2027-02-01T12:00:00.004Z', '2027-02-01T12:00:00.004Z', 'local', '00000000-0000-4000-8000-000000000914', NULL);
insert into records values ('payments', '00000000-0000-4000-8000-000000000023', '{"id":"00000000-0000-4000-8000-000000000023","documentId":"ba2ff248-893d-50cf-830f-952528eadf05","kind":"refund","amount":"4.00","paidOn":"2027-02-01","method":"card","history":[],"createdAt":"2027-02-01T12:00:00.005Z"}', NULL, NULL, 'ba2ff248-893d-50cf-830f-952528eadf05', NULL, '2027-02-01T12:00:00.005Z', 'local', '00000000-0000-4000-8000-000000000915', NULL);
insert into records values ('payments', 'e734954e-ca27-5550-8cf6-82689a58fb6c', '{"id":"e734954e-ca27-5550-8cf6-82689a58fb6c","documentId":"ba2ff248-893d-50cf-830f-952528eadf05","kind":"writeOff","amount":"4.00","paidOn":"2027-02-01","history":[],"createdAt":"2027-02-01T12:00:00.005Z","refundId":"00000000-0000-4000-8000-000000000023"}', NULL, NULL, 'ba2ff248-893d-50cf-830f-952528eadf05', NULL, '2027-02-01T12:00:00.005Z', 'local', '00000000-0000-4000-8000-000000000916', NULL);
insert into records values ('documents', '00000000-0000-4000-8000-000000000030', '{"clientId":"00000000-0000-4000-8000-000000000001","issueDate":"2027-01-06","discountType":"pct","discountValue":"10","taxPct":"8","shipping":"5.00","terms":"Collect by noon","id":"00000000-0000-4000-8000-000000000030","kind":"invoice","dueDate":"2027-02-15","lines":[{"id":"00000000-0000-4000-8000-000000000031","description":"Buns","quantity":"12","unitPrice":"1.50"}],"number":"INV-0002","series":"","sequence":2,"status":"unpaid","createdAt":"2027-02-01T12:00:00.006Z","deletedAt":"2027-02-01T12:00:00.007Z"}', NULL, NULL, NULL, '2027-02-01T12:00:00.007Z', '2027-02-01T12:00:00.007Z', 'local', '00000000-0000-4000-8000-000000000918', NULL);
insert into numberSeries values ('quote', '', 1);
insert into numberSeries values ('invoice', '', 2);
insert into documentFigures values ('00000000-0000-4000-8000-000000000010', 'quote', 'Q-0001', 'q-0001', '00000000-0000-4000-8000-000000000001', 'converted', '2027-01-06', '2027-02-05', '2027-01-06T12:00:00.004Z', 7790, 0, 0, 0, 0, 0, '2027-01-13');
insert into documentFigures values ('ba2ff248-893d-50cf-830f-952528eadf05', 'invoice', 'INV-0001', 'inv-0001', '00000000-0000-4000-8000-000000000001', 'partial', '2027-02-01', '2027-02-15', '2027-02-01T12:00:00.000Z', 7790, 5495, 1895, 1895, 0, 0, '2027-01-13');
insert into takings values ('00000000-0000-4000-8000-000000000020', 'ba2ff248-893d-50cf-830f-952528eadf05', '2027-01-06', '2027-01-06T12:00:00.005Z', 'transfer', 3895, 0, 0);
insert into takings values ('00000000-0000-4000-8000-000000000021', 'ba2ff248-893d-50cf-830f-952528eadf05', '2027-02-01', '2027-02-01T12:00:00.001Z', 'card', 2000, 150, 0);
insert into takings values ('00000000-0000-4000-8000-000000000023', 'ba2ff248-893d-50cf-830f-952528eadf05', '2027-02-01', '2027-02-01T12:00:00.005Z', 'card', 0, 0, 400);
insert into stockLevels values ('00000000-0000-4000-8000-000000000002', '200', 1);
