export * from './catalog';
export * from './generator/generateParts';
export { listShelvesBehindDoor } from './layout/doorLayout';
export type { PlanLayout } from './layout/types';
export {
  getDefaultParams,
  getMountingHeightMm,
  resolveParams,
  type Appearance,
  type PlanTemplate,
} from './planTemplate';
export * from './validation/describeParamError';
export * from './validation/findNearestValue';
export * from './validation/paramError';
export * from './validation/validateParams';
