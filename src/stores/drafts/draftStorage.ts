import * as z from 'zod';

import { revisionBaseSchema } from '@/services/projects/projectRecord';
import type { AccountStorage } from '@/services/storage/accountStorage';
import type { ProjectContent } from '@core/types';

import type { Draft } from './draft';

const KEY_PREFIX = 'drafts/';

/** A draft may hold values that a save would refuse, so only its outline is checked. */
const contentOutlineSchema = z.object({ name: z.string(), items: z.array(z.unknown()) });

const storedDraftSchema = z.object({
  projectId: z.string(),
  base: revisionBaseSchema.nullable(),
  content: z.custom<ProjectContent>((content) => contentOutlineSchema.safeParse(content).success),
  updatedAt: z.string(),
});
export type StoredDraft = z.infer<typeof storedDraftSchema>;

export async function readStoredDrafts(storage: AccountStorage): Promise<StoredDraft[]> {
  return storage.readValues(await storage.getKeys(KEY_PREFIX), storedDraftSchema);
}

/** Stores an edited draft. Any other draft's key is removed. */
export function storeDraft(
  storage: AccountStorage,
  projectId: string,
  draft: Draft | undefined,
): Promise<void> {
  const key = KEY_PREFIX + projectId;
  if (!draft?.isEdited) return storage.removeValues([key]);
  const { base, content, updatedAt } = draft;
  return storage.writeValues([
    [key, { projectId, base, content, updatedAt } satisfies StoredDraft],
  ]);
}

/** Whether `storeDraft` would store `current` differently from `previous`. */
export function hasStoredChange(previous: Draft | undefined, current: Draft | undefined): boolean {
  if (!previous?.isEdited && !current?.isEdited) return false;
  return previous?.content !== current?.content || previous?.base !== current?.base;
}
