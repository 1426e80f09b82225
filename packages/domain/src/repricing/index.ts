export * from './catalogue';
export * from './price-moves';
export * from './product';
export * from './unit-change';
