export * from './limits';
export * from './projectSchema';
export * from './textSchema';
