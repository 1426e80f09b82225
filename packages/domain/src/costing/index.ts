export * from './cost';
export * from './pricing';
export * from './units';
