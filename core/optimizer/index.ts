export * from './limits';
export { createQuickLayout, getSheetLowerBound, optimizeLayout } from './optimizeLayout';
export type * from './types';
export { LayoutInputError, validateLayoutInput } from './validateLayoutInput';
