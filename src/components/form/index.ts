export * from './credentialFields';
export * from './FormField';
