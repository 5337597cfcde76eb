import { useEffect } from 'react';

import { MissingProject } from '@/components/app/MissingProject';
import { LeaveGuard } from '@/components/editor/draft/LeaveGuard';
import { useHasEditor } from '@/components/editor/draft/useHasEditor';
import { QuoteForm } from '@/components/quote/QuoteForm';
import { Screen, useCommitFields } from '@/components/ui';
import { useCommitOnRotation } from '@/hooks/useCommitOnRotation';
import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import type { RootScreenProps } from '@/navigation/routes';

export function QuoteScreen({ navigation, route }: RootScreenProps<'Quote'>) {
  const { projectId } = route.params;
  const draft = useCommittedDraft(projectId);
  const hasEditor = useHasEditor(projectId, 'Quote');
  const commitFields = useCommitFields();
  useCommitOnRotation();
  // Going back does not blur the focused field.
  useEffect(() => navigation.addListener('beforeRemove', commitFields), [navigation, commitFields]);
  if (!draft) return <MissingProject />;

  return (
    <Screen>
      <QuoteForm projectId={projectId} content={draft.content} />
      {!hasEditor && <LeaveGuard projectId={projectId} />}
    </Screen>
  );
}
