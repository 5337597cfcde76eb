export * from './finishes';
export * from './tokens';
