export * from './createMemoryServer';
export * from './standInCredentials';
