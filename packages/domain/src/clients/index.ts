export * from './contacts';
export * from './stars';
