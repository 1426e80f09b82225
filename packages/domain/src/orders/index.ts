export * from './billing';
export * from './schedule';
export * from './stages';
