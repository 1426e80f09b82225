export * from './ageing';
export * from './lifecycle';
export * from './statement';
export * from './totals';
