export { ORBIT_STEP_DEG, ZOOM_STEP } from './cameraActions';
export * from './SceneViewport';
export { useSceneProjection } from './useSceneProjection';
