export * from './finishes';
export * from './googleBrand';
export * from './logo';
export * from './tokens';
