export const COSTING_REFUSALS = {} as const;
