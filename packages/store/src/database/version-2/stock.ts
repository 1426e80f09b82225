export const STOCK: readonly string[] = ['create table lowStockAlerts (id text primary key) strict'];
