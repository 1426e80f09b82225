export const COSTING_REFUSALS = { 'costed-item-missing': () => 'That stock item has been deleted.' } as const;
