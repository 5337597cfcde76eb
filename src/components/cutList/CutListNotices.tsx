import { Notice } from '@/components/ui';
import type { DraftCutList } from '@/hooks/useCutList';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { NEWER_APP_MESSAGE } from '@/services/projects/projectContent';
import { describeUncuttablePart, isCuttable } from '@core/cutList';
import { describeContentError } from '@core/project';

/** False in each case that `CutListNotices` explains. */
export function isCutListComplete(project: DraftCutList): boolean {
  const { cutList, contentErrors, readOnlyReason } = project;
  return (
    readOnlyReason !== 'newerApp' && contentErrors.length === 0 && cutList.parts.every(isCuttable)
  );
}

/** Says why the list cannot be taken to the saw. */
export function CutListNotices({ project }: { project: DraftCutList }) {
  const { unit } = useLengthDisplay();
  const { cutList, contentErrors, readOnlyReason } = project;
  const uncuttableParts = cutList.parts.filter((part) => !isCuttable(part));
  return (
    <>
      {readOnlyReason === 'newerApp' && (
        <Notice tone="warning" icon="lock-closed" title="Read-only" message={NEWER_APP_MESSAGE} />
      )}
      {contentErrors.length > 0 && (
        <Notice
          tone="danger"
          title="Parts are missing from this list"
          message={contentErrors.map((error) => describeContentError(error, unit)).join('\n')}
        />
      )}
      {uncuttableParts.length > 0 && (
        <Notice
          tone="danger"
          title="Not every part can be cut"
          message={uncuttableParts.map(describeUncuttablePart).join('\n')}
        />
      )}
    </>
  );
}
