import once from 'lodash/once';
import { StyleSheet, View } from 'react-native';

import { DesignPicture } from '@/components/drawing';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { getPlanTemplate } from '@core/catalog';
import { createPlanProject, generateDesign } from '@core/project';

const PLAN_ID = 'three-bay-wardrobe';
const WINDOW_HEIGHT_FRACTION = 0.26;

const getDesign = once(() =>
  generateDesign(createPlanProject(getPlanTemplate(PLAN_ID), { itemId: PLAN_ID, unit: 'mm' })),
);

/** A wardrobe from the catalog, to show a new maker what the app makes. */
export function FurniturePicture() {
  const { height } = useWindowLayout();
  return (
    <View style={[styles.frame, { height: height * WINDOW_HEIGHT_FRACTION }]}>
      <DesignPicture design={getDesign()} fronts="ajar" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch' },
});
