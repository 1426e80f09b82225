export * from './stock-level';
