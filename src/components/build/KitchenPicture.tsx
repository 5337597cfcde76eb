import once from 'lodash/once';
import uniqueId from 'lodash/uniqueId';
import { StyleSheet, View } from 'react-native';

import { ProjectPicture } from '@/components/project';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { createExampleKitchen } from '@core/sceneEditor';

const WINDOW_HEIGHT_FRACTION = 0.28;

const getKitchen = once(() => createExampleKitchen(() => uniqueId('example-kitchen-')));

/** Shows a new maker what Build makes. */
export function KitchenPicture() {
  const { height } = useWindowLayout();
  return (
    <View style={[styles.frame, { height: height * WINDOW_HEIGHT_FRACTION }]}>
      <ProjectPicture content={getKitchen()} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch' },
});
