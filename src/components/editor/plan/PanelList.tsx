import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PartTile } from '@/components/cutList/PartTile';
import { FieldMessage, IconButton, ListRow } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { formatFinishedSize } from '@core/cutList';
import { spacing } from '@core/theme';

import type { PlanView } from './usePlanView';

/** Every panel, hidden ones first, with the controls that stand in for a tap on the model. */
export function PanelList({ view }: { view: PlanView }) {
  const display = useLengthDisplay();
  // The order is fixed on mount, so that a row does not move when its button is pressed.
  const [leadingIds] = useState(view.hiddenPanelIds);
  const panels = sortBy(view.panels, ({ id }) => !leadingIds.includes(id));
  return (
    <>
      <FieldMessage hint="Hidden pieces stay in the cut list." />
      {panels.map(({ id, name, part }) => {
        const isHidden = view.hiddenPanelIds.includes(id);
        const size = `${formatFinishedSize(part, display)} ${display.unit}`;
        return (
          <View key={id} style={styles.row}>
            <View style={styles.summary}>
              <ListRow
                flush
                title={name}
                subtitle={isHidden ? `Hidden · ${size}` : size}
                leading={<PartTile part={part} />}
                chevron={false}
                onPress={() => view.selectPanel(id)}
              />
            </View>
            <IconButton
              icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
              label={`Hide ${part.code} ${name}`}
              variant="plain"
              checked={isHidden}
              onPress={() => view.togglePanelVisibility(id)}
            />
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
});
