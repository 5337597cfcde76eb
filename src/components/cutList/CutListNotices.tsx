import { Notice } from '@/components/ui';
import type { DraftCutList } from '@/hooks/useCutList';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { describeUncuttablePart, isCuttable } from '@core/cutList';
import { describeContentError } from '@core/project';

export function CutListNotices({ project }: { project: DraftCutList }) {
  const { unit } = useLengthDisplay();
  const { cutList, contentErrors, readOnlyMessage } = project;
  const uncuttableParts = cutList.parts.filter((part) => !isCuttable(part));
  return (
    <>
      {readOnlyMessage && <Notice icon="lock-closed" title="Read-only" message={readOnlyMessage} />}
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
