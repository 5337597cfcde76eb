import { Notice } from '@/components/ui';
import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import { useDraftActions } from '@/hooks/useDraft';
import { useReadOnlyMessage } from '@/hooks/useReadOnlyMessage';
import { acceptPlanUpdates, findOutdatedItems } from '@core/project';

/** Says that the project is read-only, or that a plan has changed since it was saved. */
export function DraftNotices({ projectId }: { projectId: string }) {
  const draft = useCommittedDraft(projectId);
  const { edit } = useDraftActions(projectId);
  const readOnlyMessage = useReadOnlyMessage(projectId);
  if (readOnlyMessage) return <Notice icon="lock-closed" message={readOnlyMessage} />;

  const outdatedItems = draft ? findOutdatedItems(draft.content) : [];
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
