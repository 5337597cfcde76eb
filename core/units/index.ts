export * from './conversion';
export * from './describeLengthError';
export * from './formatLength';
export * from './parseLength';
