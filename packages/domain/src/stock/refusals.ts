export const STOCK_REFUSALS = {} as const;
