import { StyleSheet, View } from 'react-native';

import { IconButton, Text, Toolbar } from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { colors, radii, spacing } from '@core/theme';

import type { PlanView } from './usePlanView';

/** A smaller phone has room for six buttons, and fits the view from the camera controls. */
const FIT_BUTTON_MIN_WIDTH = 360;

export function PlanToolbar({ view, onFit }: { view: PlanView; onFit: () => void }) {
  const { width, height } = useWindowLayout();
  const hiddenCount = view.hiddenPanels.length;
  return (
    <Toolbar label="Model tools">
      <IconButton
        icon="resize-outline"
        label="Dimension lines"
        variant="plain"
        checked={view.showsDimensions && !view.isExploded}
        disabled={view.isExploded}
        onPress={() => view.toggleSetting('showsDimensions')}
      />
      {view.canOpen && (
        <IconButton
          icon="open-outline"
          label="Open doors and drawers"
          variant="plain"
          checked={view.isOpen}
          onPress={() => view.toggleSetting('isOpen')}
        />
      )}
      <IconButton
        icon="layers-outline"
        label="Exploded view"
        variant="plain"
        checked={view.isExploded}
        onPress={() => view.toggleSetting('isExploded')}
      />
      <View>
        <IconButton
          icon="eye-off-outline"
          label={hiddenCount > 0 ? `Hidden pieces, ${hiddenCount}` : 'Hidden pieces'}
          variant="plain"
          checked={view.mode === 'pieces'}
          onPress={() => view.toggleMode('pieces')}
        />
        {hiddenCount > 0 && (
          <View aria-hidden style={styles.count}>
            <Text variant="micro" color="onAccent" align="center" numeric>
              {hiddenCount}
            </Text>
          </View>
        )}
      </View>
      <IconButton
        icon="hammer-outline"
        label="Assembly steps"
        variant="plain"
        checked={view.mode === 'assembly'}
        disabled={view.steps.length === 0}
        onPress={() => view.toggleMode('assembly')}
      />
      <IconButton
        icon="cube-outline"
        label="Views and camera"
        variant="plain"
        checked={view.mode === 'camera'}
        onPress={() => view.toggleMode('camera')}
      />
      {Math.min(width, height) >= FIT_BUTTON_MIN_WIDTH && (
        <IconButton icon="scan-outline" label="Fit to screen" variant="plain" onPress={onFit} />
      )}
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: spacing.lg,
    minHeight: spacing.lg,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
