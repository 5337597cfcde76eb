export * from './bounds';
export * from './transform';
