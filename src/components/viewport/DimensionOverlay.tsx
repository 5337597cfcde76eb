import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { drawDimensionLines } from '@core/drawing';
import type { SceneController } from '@core/scene';

/** Width, height and depth lines that follow the camera. */
export function DimensionOverlay({ controller }: { controller: SceneController }) {
  const markup = useSyncExternalStore(controller.subscribe, () =>
    drawDimensionLines(controller.getDimensionLines()),
  );
  return (
    <View testID="dimension-lines" style={styles.overlay}>
      <SvgXml aria-hidden xml={`<svg>${markup}</svg>`} width="100%" height="100%" />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
