import { useDraftActions } from '@/hooks/useDraft';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { describeContentError, findContentErrors } from '@core/project';
import type { ConstructionSettings, ProjectContent } from '@core/types';

export function applyConstructionSettings(
  content: ProjectContent,
  changes: Partial<ConstructionSettings>,
): ProjectContent {
  const construction = { ...content.settings.construction, ...changes };
  return { ...content, settings: { ...content.settings, construction } };
}

/** The returned function refuses `changes` that make any item unbuildable, and returns why. */
export function useCommitConstruction(projectId: string) {
  const { edit, getContent } = useDraftActions(projectId);
  const { unit } = useLengthDisplay();

  return function commitConstruction(changes: Partial<ConstructionSettings>): string | null {
    const content = getContent();
    const [error] = content ? findContentErrors(applyConstructionSettings(content, changes)) : [];
    if (error) return `With that setting, ${describeContentError(error, unit)}`;
    edit((current) => applyConstructionSettings(current, changes));
    return null;
  };
}
