export * from './cost';
export * from './from-stock';
export * from './own-price';
export * from './price-split';
export * from './pricing';
export * from './scale';
export * from './units';
