// Every function named here is a query.
export { stockLevel } from '../records/stock-cache';
export * from './business';
export * from './catalogue';
export * from './clients';
export * from './dashboard';
export * from './designs';
export * from './documents';
export * from './insights';
export * from './orders';
export * from './owed';
export * from './recipes';
export * from './repricing';
export * from './shopping';
export * from './stock';
export * from './sync';
export * from './takings';
