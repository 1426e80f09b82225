// Every function named here is a command.
export * from './business';
export * from './clients';
export * from './conflicts';
export * from './designs';
export * from './documents';
export * from './orders';
export * from './payments';
export * from './recipes';
export * from './shopping';
export * from './stock-items';
export * from './stock-moves';
