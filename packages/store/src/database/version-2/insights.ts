export const INSIGHTS: readonly string[] = [];
