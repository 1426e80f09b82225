export const INSIGHTS: readonly string[] = [
  // Ranking clients by spend reads every document's `paid`, and this spares it the table.
  'create index spendByClient on documentFigures (clientId, paid)',
];
