import { useState } from 'react';

import { ListGroup, ListRow } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useProjectActions } from '@/hooks/useProjects';
import { useSyncLabel } from '@/hooks/useSyncLabel';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutDialog } from './SignOutDialog';

export function AccountSettings() {
  const [dialog, setDialog] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeDialog = () => setDialog(null);
  const syncLabel = useSyncLabel();
  const { syncNow } = useProjectActions();
  const sync = useAsyncAction(syncNow);
  const finalSync = useAsyncAction(async () => {
    await syncNow();
    setDialog('signOut');
  });

  return (
    <>
      <ListGroup>
        <ListRow
          icon="sync-outline"
          tone="success"
          title="Sync now"
          subtitle={sync.isRunning ? 'Syncing…' : syncLabel.text}
          chevron={false}
          onPress={sync.run}
        />
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          title="Sign out"
          subtitle={finalSync.isRunning ? 'Syncing your projects first…' : undefined}
          onPress={finalSync.run}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          disabled={finalSync.isRunning}
          onPress={() => setDialog('deleteAccount')}
        />
      </ListGroup>
      {dialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {dialog === 'deleteAccount' && <DeleteAccountSheet onClose={closeDialog} />}
    </>
  );
}
