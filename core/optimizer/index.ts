export * from './limits';
export { createQuickLayout, getSheetLowerBound, optimizeLayout } from './optimizeLayout';
export { createProblem, type PanelType, type Problem, type Size } from './problem';
export type * from './types';
export { LayoutInputError, validateLayoutInput } from './validateLayoutInput';
