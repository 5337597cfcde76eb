import * as z from 'zod';

import {
  constructionSettingLimits,
  getDefaultConstructionSettings,
} from '../construction/settings';
import {
  COMPONENT_KINDS,
  FINISH_IDS,
  MATERIALS,
  PARAM_KEYS,
  PROJECT_KINDS,
  type ConstructionSettings,
  type ProjectContent,
  type SceneItem,
} from '../types';
import {
  MAX_ITEM_COUNT,
  MAX_PART_OVERRIDE_COUNT,
  MAX_PROJECT_BYTES,
  MAX_SCENE_LENGTH_MM,
  MIN_ROOM_LENGTH_MM,
  SCHEMA_VERSION,
} from './limits';
import { quoteSchema } from './quoteSchema';
import { limitKeyCount } from './recordSchema';
import { nameSchema } from './textSchema';

const identifierSchema = z.string().regex(/^[\w.:-]{1,64}$/);
const coordinateSchema = z.number().min(-MAX_SCENE_LENGTH_MM).max(MAX_SCENE_LENGTH_MM);
const lengthSchema = z.number().positive().max(MAX_SCENE_LENGTH_MM);
const roomLengthSchema = lengthSchema.min(MIN_ROOM_LENGTH_MM);

function createSettingSchema(key: keyof typeof constructionSettingLimits) {
  const { minMm, maxMm } = constructionSettingLimits[key];
  return z.number().min(minMm).max(maxMm);
}

const partOverrideSchema = z.object({
  edges: z
    .object({ l1: z.boolean(), l2: z.boolean(), w1: z.boolean(), w2: z.boolean() })
    .optional(),
  grainLocked: z.boolean().optional(),
});

const partOverridesSchema = limitKeyCount(
  z.record(identifierSchema, partOverrideSchema),
  MAX_PART_OVERRIDE_COUNT,
);

export const sceneItemSchema = z
  .object({
    id: identifierSchema,
    name: nameSchema,
    templateId: identifierSchema.nullable(),
    generatorVersion: z.int().min(1).nullable(),
    params: z.partialRecord(z.enum(PARAM_KEYS), z.number().min(0).max(MAX_SCENE_LENGTH_MM)),
    customBox: z.object({ w: lengthSchema, h: lengthSchema, d: lengthSchema }).nullable(),
    componentKind: z.enum(COMPONENT_KINDS).optional(),
    grainAxis: z.enum(['x', 'y', 'z']).optional(),
    position: z.object({ x: coordinateSchema, y: coordinateSchema, z: coordinateSchema }),
    rotationY: z.number().min(-360).max(360),
    material: z.enum(MATERIALS),
    finishId: z.enum(FINISH_IDS),
    frontMaterial: z.enum(MATERIALS),
    frontFinishId: z.enum(FINISH_IDS),
    partOverrides: partOverridesSchema.default({}),
    hidden: z.boolean().default(false),
  })
  .refine(
    (item) => (item.templateId === null) !== (item.customBox === null),
    'exactly one of templateId and customBox must be set',
  ) satisfies z.ZodType<SceneItem>;

const constructionSettingsSchema = z.object({
  measurementSystem: z.enum(['metric', 'inch']).default('metric'),
  backThicknessMm: createSettingSchema('backThicknessMm'),
  carcassBandMm: createSettingSchema('carcassBandMm'),
  frontBandMm: createSettingSchema('frontBandMm'),
  deductBands: z.boolean(),
  frontGapMm: createSettingSchema('frontGapMm'),
  drawerBoxThicknessMm: createSettingSchema('drawerBoxThicknessMm').nullable(),
  slideMount: z.enum(['side', 'undermount']),
  slideLengthSystem: z.enum(['metric', 'inch']),
}) satisfies z.ZodType<ConstructionSettings>;

export const projectSettingsSchema = z.object({
  construction: constructionSettingsSchema.default(getDefaultConstructionSettings('mm')),
  room: z
    .object({ widthMm: roomLengthSchema, depthMm: roomLengthSchema, heightMm: roomLengthSchema })
    .nullable()
    .default(null),
});

/** Bounds what the editor saves, what an import accepts and what the server stores. */
export const projectContentSchema = z
  .object({
    schemaVersion: z.int().min(1).max(SCHEMA_VERSION),
    name: nameSchema,
    kind: z.enum(PROJECT_KINDS),
    items: z
      .array(sceneItemSchema)
      .max(MAX_ITEM_COUNT)
      .refine(
        (items) => new Set(items.map((item) => item.id)).size === items.length,
        'item ids must be unique',
      ),
    settings: projectSettingsSchema,
    quote: quoteSchema.optional(),
  })
  .refine(
    ({ kind, items }) => kind === 'build' || (items.length === 1 && items[0]?.templateId !== null),
    {
      path: ['items'],
      error: 'a project of kind "plan" must have exactly one item, with a templateId',
    },
  )
  .refine(
    (content) => new TextEncoder().encode(JSON.stringify(content)).length <= MAX_PROJECT_BYTES,
    `a project must be at most ${MAX_PROJECT_BYTES} bytes of JSON`,
  ) satisfies z.ZodType<ProjectContent>;
