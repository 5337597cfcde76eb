import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCommitOnRotation } from '@/hooks/useCommitOnRotation';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { ScreenInsets } from '@core/drawing';
import { colors, sizes, spacing } from '@core/theme';

import { ControlSheet } from './ControlSheet';
import { HEADER_HEIGHT, TOOLBAR_HEIGHT } from './layoutMetrics';
import type { PaneSlots } from './PaneBody';
import { SidePanel } from './SidePanel';
import { usePaneLayout } from './usePaneLayout';

interface EditorLayoutProps extends PaneSlots {
  /** `insets` is what the other slots cover. */
  renderViewport: (insets: ScreenInsets) => ReactNode;
  header: ReactNode;
  /** One row of controls under the header, on the left. */
  topControls?: ReactNode;
  /** One column of controls under the header, on the right. */
  edgeControls?: ReactNode;
  /** Floats along the bottom of the viewport. */
  toolbar: ReactNode;
}

/**
 * A full-screen viewport with its controls in a bottom sheet, or in a side panel on a tablet and
 * in landscape. Rotating remounts the pane's slots, so their state belongs in the parent.
 */
export function EditorLayout({
  renderViewport,
  header,
  topControls,
  edgeControls,
  toolbar,
  ...paneSlots
}: EditorLayoutProps) {
  const { gutter } = useWindowLayout();
  const { hasSidePanel, paneWidth } = usePaneLayout();
  const safeArea = useSafeAreaInsets();
  const [sheetInset, setSheetInset] = useState(0);
  useCommitOnRotation();

  const panelWidth = hasSidePanel ? paneWidth + safeArea.right : 0;
  const headerBottom = safeArea.top + HEADER_HEIGHT;
  const { top, left, bottom } = safeArea;

  return (
    <View style={styles.screen}>
      {renderViewport({
        top: headerBottom - spacing.md + (topControls ? sizes.button : 0),
        left,
        right: panelWidth + (edgeControls ? gutter : 0),
        bottom: hasSidePanel ? bottom + TOOLBAR_HEIGHT : sheetInset,
      })}
      <View style={[styles.overlay, { top, left, bottom, right: panelWidth }]}>
        {header}
        <View style={[styles.controls, { paddingHorizontal: gutter }]}>
          <View style={styles.topControls}>{topControls}</View>
          {edgeControls}
        </View>
        {hasSidePanel && <View style={styles.toolbar}>{toolbar}</View>}
      </View>
      {hasSidePanel ? (
        <SidePanel {...paneSlots} width={panelWidth} />
      ) : (
        <ControlSheet
          {...paneSlots}
          top={headerBottom}
          toolbar={toolbar}
          onInsetChange={setSheetInset}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  overlay: { position: 'absolute', pointerEvents: 'box-none' },
  controls: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  topControls: { flex: 1, pointerEvents: 'box-none' },
  toolbar: { height: TOOLBAR_HEIGHT, alignItems: 'center', pointerEvents: 'box-none' },
});
