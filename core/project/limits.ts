export const SCHEMA_VERSION = 1;
export const MAX_ITEM_COUNT = 500;
/** Per item. It must exceed the number of override keys that any one plan can have. */
export const MAX_PART_OVERRIDE_COUNT = 40;
export const MAX_NAME_LENGTH = 120;
export const MAX_PROJECT_BYTES = 1_000_000;
/** Bounds positions, room sizes and custom boxes. */
export const MAX_SCENE_LENGTH_MM = 100_000;
export const MIN_ROOM_LENGTH_MM = 500;
