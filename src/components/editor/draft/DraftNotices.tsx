import { UpgradeRow } from '@/components/paywall/UpgradeRow';
import { Notice } from '@/components/ui';
import { useAccessGate } from '@/hooks/useAccess';
import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import { useDraftActions } from '@/hooks/useDraft';
import { NEEDS_PRO_MESSAGE, useReadOnlyMessage } from '@/hooks/useReadOnlyMessage';
import { acceptPlanUpdates, findOutdatedItems } from '@core/project';

/** Says that the project is read-only or needs Pro, or that a plan has changed since its save. */
export function DraftNotices({ projectId }: { projectId: string }) {
  const draft = useCommittedDraft(projectId);
  const { edit } = useDraftActions(projectId);
  const readOnlyMessage = useReadOnlyMessage(projectId);
  const runWithAccess = useAccessGate();
  if (!draft) return null;

  if (readOnlyMessage) {
    const unlockAction = {
      label: 'Get Pro to edit',
      onPress: () => runWithAccess({ kind: 'editProject', ...draft }),
    };
    const action = readOnlyMessage === NEEDS_PRO_MESSAGE ? unlockAction : undefined;
    return <Notice icon="lock-closed" message={readOnlyMessage} action={action} />;
  }
  if (!draft.isSaved && draft.content.kind === 'build' && draft.content.items.length === 0) {
    return <UpgradeRow message="Free to try. Saving a room needs Pro." isWarning />;
  }

  const outdatedItems = findOutdatedItems(draft.content);
  if (outdatedItems.length === 0) return null;
  const names = outdatedItems.map(({ name }) => `“${name}”`).join(', ');
  return (
    <Notice
      tone="warning"
      title="Plan updated since you saved"
      message={`The parts of ${names} may differ from a cut list that you made earlier.`}
      action={{ label: 'Accept the update', onPress: () => edit(acceptPlanUpdates) }}
    />
  );
}
