export const SYNC: readonly string[] = [];
