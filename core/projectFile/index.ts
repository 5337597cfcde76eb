export * from './fileFormat';
export * from './importError';
export * from './importProjectFile';
