export * from './canAccess';
export * from './entitlement';
export * from './usage';
