export const REPRICING_REFUSALS = {} as const;
