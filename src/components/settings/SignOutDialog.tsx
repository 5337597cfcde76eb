import { ConfirmDialog } from '@/components/ui';
import { useProjects } from '@/hooks/useProjects';
import { useSession } from '@/hooks/useSession';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useUnsavedDrafts } from '@/hooks/useUnsavedDrafts';
import { formatCount } from '@core/cutList';

/** One line for each piece of work that the server does not have. */
function useLocalChanges(): string[] {
  const unsyncedProjects = useProjects().projects.filter(({ syncState }) => syncState !== 'synced');
  const deletionCount = useSyncStatus().unsyncedCount - unsyncedProjects.length;
  const drafts = useUnsavedDrafts();
  return [
    ...unsyncedProjects.map(({ content }) => `“${content.name}” is not synced`),
    ...drafts.map(({ content }) => `“${content.name}” has unsaved changes`),
    ...(deletionCount > 0 ? [`${formatCount(deletionCount, 'deletion')} not synced`] : []),
  ];
}

function describeSignOut(localChanges: string[]): string {
  if (localChanges.length === 0) {
    return 'All your projects are saved to your account. You will need a connection to sign in again.';
  }
  const list = localChanges.map((change) => `•  ${change}`).join('\n');
  return `Some work is on this device only:\n\n${list}\n\nIt stays here, and comes back when you sign in on this device again.`;
}

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const signOut = useSession((session) => session.signOut);
  const localChanges = useLocalChanges();
  return (
    <ConfirmDialog
      title="Sign out?"
      message={describeSignOut(localChanges)}
      confirmLabel={localChanges.length === 0 ? 'Sign out now' : 'Sign out anyway'}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
