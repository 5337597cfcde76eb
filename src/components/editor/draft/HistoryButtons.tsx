import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, useCommitFields } from '@/components/ui';
import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import { useDraftActions } from '@/hooks/useDraft';
import { useReadOnlyMessage } from '@/hooks/useReadOnlyMessage';
import { colors, radii, shadows } from '@core/theme';

interface HistoryButtonsProps {
  projectId: string;
  vertical?: boolean;
}

export const HistoryButtons = memo(function HistoryButtons({
  projectId,
  vertical = false,
}: HistoryButtonsProps) {
  const draft = useCommittedDraft(projectId);
  const { undo, redo } = useDraftActions(projectId);
  const isReadOnly = useReadOnlyMessage(projectId) !== null;
  const commitFields = useCommitFields();
  if (!draft || isReadOnly) return null;

  function undoLastEdit() {
    // Text that is still being typed is the last edit.
    commitFields();
    undo();
  }

  return (
    <View style={[styles.group, !vertical && styles.horizontal]}>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo"
        disabled={!draft.canUndo}
        onPress={undoLastEdit}
      />
      <IconButton icon="arrow-redo-outline" label="Redo" disabled={!draft.canRedo} onPress={redo} />
    </View>
  );
});

const styles = StyleSheet.create({
  group: { borderRadius: radii.round, backgroundColor: colors.card, boxShadow: shadows.floating },
  horizontal: { flexDirection: 'row' },
});
