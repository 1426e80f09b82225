export * from './barcode';
export * from './shopping';
export * from './stock-level';
