export * from './finishes';
export * from './logo';
export * from './tokens';
