export const ORDERS: readonly string[] = [];
