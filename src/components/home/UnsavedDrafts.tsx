import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProjectPicture } from '@/components/project';
import { ConfirmDialog, IconButton, ListGroup, ListRow } from '@/components/ui';
import { useDraftActions } from '@/hooks/useDraft';
import { useUnsavedDrafts, type UnsavedDraft } from '@/hooks/useUnsavedDrafts';
import { colors, radii, sizes, spacing } from '@core/theme';

import { useOpenProject } from './useOpenProject';

/** The drafts that have no saved project, and so no card. */
export function UnsavedDrafts() {
  const drafts = useUnsavedDrafts().filter((draft) => !draft.isSaved);
  if (drafts.length === 0) return null;
  return (
    <ListGroup>
      {drafts.map((draft) => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </ListGroup>
  );
}

function DraftRow({ draft }: { draft: UnsavedDraft }) {
  const { name } = draft.content;
  const openProject = useOpenProject();
  const { discard } = useDraftActions(draft.id);
  const [isConfirming, setIsConfirming] = useState(false);
  // Behind an editor, the picture would be redrawn after every edit.
  const isFocused = useIsFocused();
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          title={name}
          subtitle="Not saved yet · Tap to resume"
          leading={
            <View style={styles.picture}>
              {isFocused && <ProjectPicture content={draft.content} />}
            </View>
          }
          chevron={false}
          onPress={() => openProject(draft)}
        />
      </View>
      <IconButton
        icon="trash-outline"
        label={`Discard ${name}`}
        variant="plain"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Discard this draft?"
          message={`“${name}” isn't saved, so your changes will be lost.`}
          confirmLabel="Discard"
          destructive
          onConfirm={discard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  summary: { flex: 1 },
  picture: {
    width: sizes.field,
    height: sizes.field,
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
});
