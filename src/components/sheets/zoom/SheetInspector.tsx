import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, IconButton, LIMITED_FONT_SCALE, Text, useColumnStyle } from '@/components/ui';
import type { CutList } from '@core/cutList';
import { getSheetPanels, type RunSheet, type SheetPanel } from '@core/sheetLayout';
import { sizes, spacing } from '@core/theme';

import { PanelRow } from '../PanelRow';
import { useMeasuredSize } from '../useMeasuredSize';
import { SheetViewport, type SheetViewportHandle } from './SheetViewport';

/** One sheet at full size, above a card that names the selected part. */
export function SheetInspector({ sheet, cutList }: { sheet: RunSheet; cutList: CutList }) {
  const { bottom } = useSafeAreaInsets();
  const columnStyle = useColumnStyle();
  const [size, handleLayout] = useMeasuredSize();
  const [selectedPanel, setSelectedPanel] = useState<SheetPanel>();
  const panels = getSheetPanels(sheet);
  const selectedIndex = panels.findIndex((panel) => panel === selectedPanel);
  const viewportRef = useRef<SheetViewportHandle>(null);

  function showPanel(panel: SheetPanel | undefined) {
    setSelectedPanel(panel);
    if (panel) viewportRef.current?.centerPanel(panel);
  }

  return (
    <>
      <View testID="sheet-viewport" onLayout={handleLayout} style={styles.fill}>
        {size && (
          <SheetViewport
            key={size.width}
            ref={viewportRef}
            sheet={sheet}
            size={size}
            selectedPanel={selectedPanel}
            onSelectPanel={setSelectedPanel}
          />
        )}
      </View>
      <View style={[columnStyle, { paddingBottom: bottom + spacing.sm }]}>
        <Card style={styles.card}>
          <IconButton
            icon="chevron-back"
            label="Previous part"
            variant="plain"
            onPress={() => showPanel(panels[selectedIndex - 1] ?? panels.at(-1))}
          />
          <View aria-live="polite" style={styles.fill}>
            {selectedPanel ? (
              <PanelRow panel={selectedPanel} cutList={cutList} />
            ) : (
              <Text
                variant="note"
                color="textMuted"
                align="center"
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              >
                Tap a part to see which cabinet it belongs to.
              </Text>
            )}
          </View>
          <IconButton
            icon="chevron-forward"
            label="Next part"
            variant="plain"
            onPress={() => showPanel(panels[selectedIndex + 1] ?? panels[0])}
          />
        </Card>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.heroTile,
    marginTop: spacing.sm,
    padding: spacing.xs,
  },
});
