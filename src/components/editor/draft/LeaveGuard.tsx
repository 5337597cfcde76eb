import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import {
  Button,
  ButtonRow,
  ModalSheet,
  ModalWindow,
  Notice,
  Text,
  useCommitFields,
} from '@/components/ui';
import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import { useDraftActions } from '@/hooks/useDraft';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useAccountStores } from '@/stores/StoresProvider';

import { useSaveDraft } from './useSaveDraft';

const TITLE = 'Save your changes?';

/** Asks before any navigation removes a screen with unsaved changes, then closes its draft. */
export function LeaveGuard({ projectId }: { projectId: string }) {
  const navigation = useRootNavigation();
  const { drafts } = useAccountStores();
  const draft = useCommittedDraft(projectId);
  const { discard } = useDraftActions(projectId);
  const commitFields = useCommitFields();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);

  function leaveScreen(action: NavigationAction) {
    navigation.dispatch(action);
    discard();
  }

  const { isSaving, requestSave, nameDialog, closeNameDialog } = useSaveDraft({
    projectId,
    onSaved: () => blockedAction && leaveScreen(blockedAction),
    onError(message) {
      setSaveError(message);
      setIsDialogOpen(true);
    },
  });

  // Intercepts an unchanged draft too, because committing typed text can change it.
  usePreventRemove(draft !== null, ({ data: { action } }) => {
    const wasFocused = navigation.isFocused();
    commitFields();
    const hasOpenedPaywall = wasFocused && !navigation.isFocused();
    if (hasOpenedPaywall) return;
    Keyboard.dismiss();
    setSaveError(null);
    setBlockedAction(action);
    if (projectId in drafts.getState().editedDrafts) setIsDialogOpen(true);
    else leaveScreen(action);
  });

  if (!blockedAction || !draft) return null;
  // The Paywall closes the dialog, and a purchase then continues with the name.
  if (!isDialogOpen && !nameDialog) return null;

  const closeDialog = () => setIsDialogOpen(false);
  function saveAndLeave() {
    if (!requestSave()) closeDialog();
  }

  const question = (
    <ModalSheet
      title={TITLE}
      onClose={closeDialog}
      footer={
        <>
          <Button label="Save" disabled={isSaving} onPress={saveAndLeave} />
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
  return (
    <ModalWindow label={TITLE} onRequestClose={nameDialog ? closeNameDialog : closeDialog}>
      {nameDialog || question}
    </ModalWindow>
  );
}
