export * from './DesignPicture';
