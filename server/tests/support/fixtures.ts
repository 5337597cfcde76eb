import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { projectContentSchema } from '../../../core/project';
import { createStandInIdToken, createStandInReceipt } from '../../../dev/memoryServer';
import { START_TIME } from './testServer';

export const PASSWORD = 'correct horse';

export function createEmail() {
  return `${randomUUID()}@example.test`;
}

export function createItem(overrides = {}) {
  return {
    id: 'item-1',
    name: 'Base cabinet',
    templateId: 'base-cabinet',
    generatorVersion: 1,
    params: { widthMm: 600, heightMm: 720, depthMm: 560, thicknessMm: 19.05 },
    customBox: null,
    position: { x: 0, y: 0, z: 0 },
    rotationY: 0,
    material: 'melamine',
    finishId: 'white',
    frontMaterial: 'mdf',
    frontFinishId: 'sage',
    ...overrides,
  };
}

export function createItems(itemCount: number) {
  return Array.from({ length: itemCount }, (_, index) => createItem({ id: `item-${index}` }));
}

export const CONTENT = projectContentSchema.parse({
  schemaVersion: 1,
  name: 'Kitchen',
  kind: 'build',
  items: [createItem()],
  settings: {},
});

/** The sync fields of a revision that follows `parent`, or of a first revision. */
export function createRevision(parent?, overrides = {}) {
  return {
    version: (parent?.version ?? 0) + 1,
    updatedAt: START_TIME,
    revisionId: randomUUID(),
    ancestorIds: parent ? [...(parent.ancestorIds ?? []), parent.revisionId] : [],
    ...overrides,
  };
}

export function createSaveRequest(parent?, overrides = {}) {
  return { ...CONTENT, createdAt: START_TIME, ...createRevision(parent, overrides) };
}

export function createCredential({
  provider = 'google',
  subject = randomUUID(),
  email = createEmail(),
} = {}) {
  return { provider, idToken: createStandInIdToken(provider, { subject, email }) };
}

export function createReceipt(overrides = {}) {
  return createStandInReceipt({
    purchaseId: randomUUID(),
    productId: 'pro_monthly',
    expiresAt: new Date('2030-07-15T12:00:00Z'),
    inTrial: false,
    ...overrides,
  });
}

export function createUsageEvent(overrides = {}) {
  return { id: randomUUID(), kind: 'paramEdit', month: '2030-06', ...overrides };
}

export function createImage(width = 40, height = 20) {
  return sharp({ create: { width, height, channels: 3, background: 'tan' } });
}

export const JPEG = await createImage().jpeg().toBuffer();
