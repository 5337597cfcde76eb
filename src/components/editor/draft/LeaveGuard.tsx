import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, ButtonRow, ModalSheet, Notice, Text, useCommitFields } from '@/components/ui';
import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import { useDraftActions } from '@/hooks/useDraft';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useAccountStores } from '@/stores/StoresProvider';

import { SaveButton } from './SaveButton';

/** Asks before any navigation removes a screen with unsaved changes, then closes its draft. */
export function LeaveGuard({ projectId }: { projectId: string }) {
  const navigation = useRootNavigation();
  const { drafts } = useAccountStores();
  const draft = useCommittedDraft(projectId);
  const { discard } = useDraftActions(projectId);
  const commitFields = useCommitFields();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [saveError, setSaveError] = useState<string | null>(null);

  function leaveScreen(action: NavigationAction) {
    navigation.dispatch(action);
    discard();
  }

  // Intercepts an unchanged draft too, because committing typed text can change it.
  usePreventRemove(draft !== null, ({ data: { action } }) => {
    commitFields();
    Keyboard.dismiss();
    setSaveError(null);
    if (projectId in drafts.getState().editedDrafts) setBlockedAction(action);
    else leaveScreen(action);
  });

  if (!blockedAction || !draft) return null;
  const closeDialog = () => setBlockedAction(null);
  return (
    <ModalSheet
      title="Save your changes?"
      onClose={closeDialog}
      footer={
        <>
          <SaveButton
            projectId={projectId}
            onSaved={() => leaveScreen(blockedAction)}
            onError={setSaveError}
          />
          <ButtonRow>
            <Button
              label="Discard"
              variant="dangerTint"
              onPress={() => leaveScreen(blockedAction)}
            />
            <Button label="Keep editing" variant="neutral" onPress={closeDialog} />
          </ButtonRow>
        </>
      }
    >
      <Text color="textSecondary">
        {draft.isSaved
          ? `“${draft.content.name}” has changed since you last saved it.`
          : `“${draft.content.name}” isn't in your projects yet.`}
      </Text>
      {saveError && <Notice tone="danger" message={saveError} />}
    </ModalSheet>
  );
}
