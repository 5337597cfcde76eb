export { DeferredDesignPicture } from './DeferredDesignPicture';
export * from './DesignPicture';
