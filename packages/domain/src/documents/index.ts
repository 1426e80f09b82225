export * from './ageing';
export * from './dates';
export * from './lifecycle';
export * from './profit';
export * from './statement';
export * from './totals';
