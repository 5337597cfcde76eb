export * from './createSnapshot';
export * from './designSummary';
export * from './schemas';
export * from './shareUrl';
export * from './types';
