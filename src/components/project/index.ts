export * from './ProjectPicture';
export * from './useProjectSubtitle';
