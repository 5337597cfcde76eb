export * from './bounds';
export * from './interval';
export * from './transform';
