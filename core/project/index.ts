export * from './contentErrors';
export * from './createProject';
export { classifyCustomBox, CUSTOM_PART_OVERRIDE_KEY } from './customBoxModel';
export * from './designChecks';
export * from './generateDesign';
export * from './limits';
export * from './projectSchema';
export * from './quoteSchema';
export * from './textSchema';
