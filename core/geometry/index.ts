export * from './bounds';
export * from './interval';
export * from './scalars';
export * from './transform';
export * from './vectors';
