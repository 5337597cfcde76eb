import { View } from 'react-native';

import { CountBadge, Toolbar, ToolbarButton } from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { spacing } from '@core/theme';

import type { PlanView } from './usePlanView';

/** A smaller phone has room for six buttons, and fits the view from the camera controls. */
const FIT_BUTTON_MIN_WIDTH = 360;

export function PlanToolbar({ view, onFit }: { view: PlanView; onFit: () => void }) {
  const { width, height } = useWindowLayout();
  const hiddenCount = view.hiddenPanels.length;
  return (
    <Toolbar label="Model tools">
      <ToolbarButton
        icon="resize-outline"
        caption="Sizes"
        label="Sizes as dimension lines"
        checked={view.showsDimensions && !view.isExploded}
        disabled={view.isExploded}
        onPress={() => view.toggleSetting('showsDimensions')}
      />
      {view.canOpen && (
        <ToolbarButton
          icon="open-outline"
          caption="Open"
          label="Open doors and drawers"
          checked={view.isOpen}
          onPress={() => view.toggleSetting('isOpen')}
        />
      )}
      <ToolbarButton
        icon="layers-outline"
        caption="Explode"
        label="Exploded view"
        checked={view.isExploded}
        onPress={() => view.toggleSetting('isExploded')}
      />
      <View>
        <ToolbarButton
          icon="eye-off-outline"
          caption="Pieces"
          label={hiddenCount > 0 ? `Hidden pieces, ${hiddenCount}` : 'Hidden pieces'}
          checked={view.mode === 'pieces'}
          onPress={() => view.toggleMode('pieces')}
        />
        {hiddenCount > 0 && <CountBadge count={hiddenCount} color="accent" size={spacing.lg} />}
      </View>
      <ToolbarButton
        icon="hammer-outline"
        caption="Steps"
        label="Assembly steps"
        checked={view.mode === 'assembly'}
        disabled={view.steps.length === 0}
        onPress={() => view.toggleMode('assembly')}
      />
      <ToolbarButton
        icon="videocam-outline"
        caption="Camera"
        label="Views and camera"
        checked={view.mode === 'camera'}
        onPress={() => view.toggleMode('camera')}
      />
      {Math.min(width, height) >= FIT_BUTTON_MIN_WIDTH && (
        <ToolbarButton icon="scan-outline" caption="Fit" label="Fit to screen" onPress={onFit} />
      )}
    </Toolbar>
  );
}
