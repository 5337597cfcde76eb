export * from './describeDesignCheck';
export { applyDesignFix } from './findFix';
export * from './runDesignChecks';
export * from './types';
