export * from './font-files';
export * from './library-themes';
export * from './palette';
export * from './scale';
export * from './styles';
