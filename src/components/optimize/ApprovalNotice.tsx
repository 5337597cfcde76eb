import { useShareState } from '@/components/share/useShareState';
import { Notice } from '@/components/ui';
import { useOpenShareScreen } from '@/hooks/useOpenShareScreen';

/** Warns against cutting a shared design whose current version has no approval. */
export function ApprovalNotice({ projectId }: { projectId: string }) {
  const openShareScreen = useOpenShareScreen(projectId);
  const { liveLink, match } = useShareState(projectId);
  if (!liveLink || (liveLink.status === 'approved' && match === 'same')) return null;
  return (
    <Notice
      tone="warning"
      message={
        liveLink.status === 'changes_requested'
          ? 'Your client has asked for changes to this design.'
          : "Your client hasn't approved this version yet."
      }
      action={{ label: 'See the status', onPress: openShareScreen }}
    />
  );
}
