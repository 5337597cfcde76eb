import { StyleSheet, View } from 'react-native';

import { FieldRow, IconButton, type IconName } from '@/components/ui';
import { ORBIT_STEP_DEG, ZOOM_STEP, type SceneViewportHandle } from '@/components/viewport';
import { colors, radii } from '@core/theme';

const TILT_STEP_DEG = ORBIT_STEP_DEG / 2;
const PAN_STEP = 48;

type CameraButton = [label: string, icon: IconName, move: (view: SceneViewportHandle) => void];

const CAMERA_BUTTONS: Record<string, CameraButton[]> = {
  Turn: [
    ['Turn left', 'return-up-back', (view) => view.orbitBy(ORBIT_STEP_DEG, 0)],
    ['Turn right', 'return-up-forward', (view) => view.orbitBy(-ORBIT_STEP_DEG, 0)],
    ['Look from higher', 'chevron-up', (view) => view.orbitBy(0, TILT_STEP_DEG)],
    ['Look from lower', 'chevron-down', (view) => view.orbitBy(0, -TILT_STEP_DEG)],
  ],
  Move: [
    ['Move left', 'arrow-back', (view) => view.panBy(-PAN_STEP, 0)],
    ['Move right', 'arrow-forward', (view) => view.panBy(PAN_STEP, 0)],
    ['Move up', 'arrow-up', (view) => view.panBy(0, -PAN_STEP)],
    ['Move down', 'arrow-down', (view) => view.panBy(0, PAN_STEP)],
  ],
  Zoom: [
    ['Zoom out', 'remove', (view) => view.zoomBy(1 / ZOOM_STEP)],
    ['Zoom in', 'add', (view) => view.zoomBy(ZOOM_STEP)],
    ['Zoom to fit', 'scan-outline', (view) => view.fitView()],
    ['Reset the view', 'refresh', (view) => view.setView('threeQuarter')],
  ],
};

/** Buttons for everything that the viewport's drag and pinch gestures do. */
export function CameraControls({ viewport }: { viewport: SceneViewportHandle | null }) {
  return Object.entries(CAMERA_BUTTONS).map(([rowLabel, buttons]) => (
    <FieldRow key={rowLabel} label={rowLabel}>
      <View style={styles.buttons}>
        {buttons.map(([label, icon, moveCamera]) => (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            variant="plain"
            onPress={() => viewport && moveCamera(viewport)}
          />
        ))}
      </View>
    </FieldRow>
  ));
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.inset },
});
