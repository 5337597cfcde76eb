export * from './apiErrors';
export * from './conflictRule';
export * from './projectRow';
export * from './requestSchemas';
export * from './resolveWrite';
