import { describeContentError, findContentErrors, needsNewerApp } from '@core/project';
import type { ProjectContent, Unit } from '@core/types';

/** Why `content` cannot be shown to a client, or null if it can. */
export function findShareBlocker(content: ProjectContent, unit: Unit): string | null {
  if (needsNewerApp(content))
    return 'It was made with a newer version of Kerfbench. Update the app.';
  if (content.items.length === 0) return 'It has no furniture. Add some first.';
  const [contentError] = findContentErrors(content);
  return contentError ? describeContentError(contentError, unit) : null;
}
