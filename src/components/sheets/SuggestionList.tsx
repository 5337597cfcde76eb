import { StyleSheet, View } from 'react-native';

import { useCommitParamEdit } from '@/components/editor/controls/useCommitParamEdit';
import { Button, Entrance, IconTile, ListGroup, Text } from '@/components/ui';
import { getProjectCutList } from '@/hooks/useCutList';
import { useDraftActions } from '@/hooks/useDraft';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useReadOnlyMessage } from '@/hooks/useReadOnlyMessage';
import { useToast } from '@/hooks/useToast';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useAccountStores } from '@/stores/StoresProvider';
import {
  applyReduction,
  describeSuggestedSize,
  describeSuggestion,
  isRunCurrent,
  type OptimizeRun,
  type Suggestion,
} from '@core/sheetLayout';
import { spacing } from '@core/theme';
import type { ProjectContent } from '@core/types';

import { useSuggestions } from './useSuggestions';

interface SuggestionListProps {
  projectId: string;
  content: ProjectContent;
  /** Must be current for `content`. */
  run: OptimizeRun;
}

/** Small reductions of the plan's size that save a sheet. */
export function SuggestionList({ projectId, content, run }: SuggestionListProps) {
  const suggestions = useSuggestions(content, run);
  const isReadOnly = useReadOnlyMessage(projectId) !== null;
  if (isReadOnly || suggestions.length === 0) return null;
  return (
    <Entrance aria-live="polite">
      <ListGroup padded>
        {suggestions.map((suggestion) => (
          <SuggestionRow key={suggestion.key} projectId={projectId} suggestion={suggestion} />
        ))}
      </ListGroup>
    </Entrance>
  );
}

function SuggestionRow({ projectId, suggestion }: { projectId: string; suggestion: Suggestion }) {
  const { unit } = useLengthDisplay();
  const { isCompact } = useWindowLayout();
  const { runs } = useAccountStores();
  const { getContent } = useDraftActions(projectId);
  const commitParamEdit = useCommitParamEdit({ projectId, itemId: suggestion.itemId });
  const showToast = useToast();
  const title = describeSuggestion(suggestion, unit);
  const newSize = describeSuggestedSize(suggestion, unit);

  function adoptSuggestedRun() {
    const content = getContent();
    const isApplied = content && isRunCurrent(suggestion.run, getProjectCutList(content).cutList);
    if (!isApplied) return;
    runs.getState().saveRun(projectId, suggestion.run);
    showToast(`${newSize}.`);
  }

  function applySuggestion() {
    commitParamEdit((item) => applyReduction(item, suggestion), { onApplied: adoptSuggestedRun });
  }

  return (
    <View style={isCompact ? styles.stack : styles.row}>
      {!isCompact && <IconTile icon="bulb-outline" tone="success" size={spacing.xxxl} />}
      <View style={!isCompact && styles.text}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted" numeric>
          {newSize}
        </Text>
      </View>
      <Button
        label="Apply"
        accessibilityLabel={`Apply: ${title}`}
        variant="secondary"
        size="small"
        onPress={applySuggestion}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { gap: spacing.sm },
  text: { flex: 1 },
});
