import {
  MAX_ITEM_COUNT,
  nameSchema,
  needsNewerApp,
  projectContentSchema,
  projectSettingsSchema,
  SCHEMA_VERSION,
} from '@core/project';
import { pickProjectContent } from '@core/sync';
import type { ProjectContent } from '@core/types';

import { UserFacingError } from '../userFacingError';

/** `newerApp`: a later release wrote the project, and an edit here could drop what it added. */
export type ReadOnlyReason = 'newerApp';

export const NEWER_APP_MESSAGE =
  'This project was made with a newer version of Kerfbench. Update the app to change it.';

export function getReadOnlyReason(content: ProjectContent): ReadOnlyReason | null {
  return needsNewerApp(content) ? 'newerApp' : null;
}

/**
 * The content for screens to show. A newer app's project has no items here unless this release
 * can read all of it, since a cut list of some of its items would be wrong.
 */
export function getReadableContent(row: ProjectContent): ProjectContent {
  const content = pickProjectContent(row);
  if (content.schemaVersion <= SCHEMA_VERSION) return content;
  const { schemaVersion, name } = content;
  const { data } = projectContentSchema.safeParse({ ...content, schemaVersion: SCHEMA_VERSION });
  if (data) return { ...data, schemaVersion };
  const settings = projectSettingsSchema.parse({});
  return { schemaVersion, name, kind: 'build', items: [], settings };
}

/** Returns the trimmed name, or throws a `UserFacingError`. */
export function parseProjectName(name: string): string {
  const result = nameSchema.safeParse(name);
  if (!result.success) throw new UserFacingError(result.error.issues[0]?.message);
  return result.data;
}

/** Throws a `UserFacingError` unless the server would accept `content`. */
export function assertValidContent(content: ProjectContent): void {
  if (getReadOnlyReason(content)) throw new UserFacingError(NEWER_APP_MESSAGE);
  const { error } = projectContentSchema.safeParse(content);
  if (!error) return;
  throw new UserFacingError(describeContentIssue(content, error.issues[0]?.path ?? []), {
    cause: error,
  });
}

function describeContentIssue({ items }: ProjectContent, [field, index]: PropertyKey[]): string {
  if (items.length > MAX_ITEM_COUNT) {
    return `A project can hold up to ${MAX_ITEM_COUNT} items. Remove some to save it.`;
  }
  if (field === undefined) return 'This project is too large to save. Remove some items.';
  const item = field === 'items' && typeof index === 'number' ? items[index] : undefined;
  const subject = item ? `“${item.name}”` : 'This project';
  return `${subject} has a value that can't be saved. Undo your last change and try again.`;
}
