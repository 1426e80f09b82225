export const ORDER_REFUSALS = {} as const;
