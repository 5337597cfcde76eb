export * from './credentialSchemas';
export * from './signInMethods';
