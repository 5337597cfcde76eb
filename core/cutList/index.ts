export * from './createCutList';
export * from './descriptions';
export * from './edgeBands';
export * from './edgeStrip';
export * from './formatSizes';
export * from './mountingOffsets';
export * from './partOverrides';
export * from './types';
