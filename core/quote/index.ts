export * from './calculateQuote';
export * from './createQuote';
export * from './currencies';
export * from './descriptions';
export * from './money';
export * from './numberInput';
export { measureDesign } from './quantities';
export * from './quoteEdits';
export type * from './types';
