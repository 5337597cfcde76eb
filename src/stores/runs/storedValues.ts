import * as z from 'zod';

import { packedRunSchema } from '@core/sheetLayout';

import type { PersistedValueDefinition } from '../persistedStore';
import { getProjectDataKey } from '../projects/projectData';

const storedRunSchema = packedRunSchema
  .extend({ id: z.string(), createdAt: z.string() })
  .nullable();
const cutProgressSchema = z.object({ runId: z.string(), stepIndex: z.int().min(0) }).nullable();

export type StoredRun = NonNullable<z.infer<typeof storedRunSchema>>;

export function defineLastRun(projectId: string): PersistedValueDefinition<StoredRun | null> {
  const key = getProjectDataKey(projectId, 'lastRun');
  return { key, schema: storedRunSchema, initialValue: null };
}

/** Has its own key, so that a step does not rewrite the run. It applies only to run `runId`. */
export function defineCutProgress(
  projectId: string,
): PersistedValueDefinition<z.infer<typeof cutProgressSchema>> {
  const key = getProjectDataKey(projectId, 'cutProgress');
  return { key, schema: cutProgressSchema, initialValue: null };
}
