import upperFirst from 'lodash/upperFirst';
import { StyleSheet, View } from 'react-native';

import { PaneSection } from '@/components/editor/layout/PaneSection';
import { Chip, SegmentedControl, SwitchRow } from '@/components/ui';
import { useDraftActions } from '@/hooks/useDraft';
import { describeEdgePosition, overridePart } from '@core/cutList';
import { AXES } from '@core/geometry';
import { generateItemModel } from '@core/project';
import { setGrainAxis } from '@core/sceneEditor';
import { spacing } from '@core/theme';
import { EDGE_KEYS, type Axis, type PartOverride } from '@core/types';

import type { ItemProps } from '../useBuildEditor';

const GRAIN_LABELS: Record<Axis, string> = { x: 'Left to right', y: 'Upright', z: 'Front to back' };

/** The bands and grain of a custom box that is cut from a sheet. */
export function PanelControls({ editor, item }: ItemProps) {
  const { edit } = useDraftActions(editor.projectId);
  const [part] = generateItemModel(item, editor.content.settings.construction).parts;
  if (!part) return null;

  const { l1, w1 } = part.edgeFaces;
  const faceAxes = AXES.filter((axis) => axis === l1.axis || axis === w1.axis);
  const changePart = (change: PartOverride) =>
    edit((content) => overridePart(content, part, change));
  return (
    <>
      <PaneSection title="Edge bands">
        <View style={styles.edges}>
          {EDGE_KEYS.map((edgeKey) => (
            <Chip
              key={edgeKey}
              role="checkbox"
              label={upperFirst(describeEdgePosition(part, edgeKey))}
              checked={part.edges[edgeKey]}
              disabled={editor.isReadOnly}
              onPress={() =>
                changePart({ edges: { ...part.edges, [edgeKey]: !part.edges[edgeKey] } })
              }
            />
          ))}
        </View>
      </PaneSection>
      <PaneSection title="Grain">
        <SegmentedControl
          label="Grain direction"
          options={faceAxes.map((value) => ({ value, label: GRAIN_LABELS[value] }))}
          value={w1.axis}
          disabled={editor.isReadOnly}
          onChange={(axis) =>
            editor.editItem(item.id, (content, current) => setGrainAxis(content, current, axis))
          }
        />
        <SwitchRow
          flush
          title="Lock grain"
          subtitle="Turn off to let it turn on the sheet"
          value={part.grainLocked}
          disabled={editor.isReadOnly}
          onChange={(grainLocked) => changePart({ grainLocked })}
        />
      </PaneSection>
    </>
  );
}

const styles = StyleSheet.create({
  edges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
