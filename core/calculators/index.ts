export * from './diagram/drawDiagram';
export * from './diagram/layOutDiagram';
export type { Diagram } from './diagram/types';
export { createToolError } from './fields';
export * from './partPresets';
export * from './runCalculator';
export * from './toolDefinitions';
export type * from './types';
