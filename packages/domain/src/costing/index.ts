export * from './cost';
export * from './from-stock';
export * from './pricing';
export * from './units';
