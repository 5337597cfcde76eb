export type { FrameClock } from './FrameScheduler';
export type { ScenePick } from './picking';
export * from './SceneController';
export * from './sceneSurface';
export type { SceneViewState } from './viewState';
