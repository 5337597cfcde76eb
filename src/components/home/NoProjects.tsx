import once from 'lodash/once';
import { StyleSheet, View } from 'react-native';

import { DesignPicture } from '@/components/drawing';
import { Button, EmptyState } from '@/components/ui';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useStartRoom } from '@/hooks/useStartRoom';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { getPlanTemplate } from '@core/catalog';
import { createPlanProject, generateDesign } from '@core/project';

const PLAN_ID = 'three-bay-wardrobe';
const WINDOW_HEIGHT_FRACTION = 0.25;

const getDesign = once(() =>
  generateDesign(createPlanProject(getPlanTemplate(PLAN_ID), { itemId: PLAN_ID, unit: 'mm' })),
);

/** A new account's Home: a wardrobe from the catalog, and the two ways to start. */
export function NoProjects() {
  const navigation = useRootNavigation();
  const startRoom = useStartRoom();
  const { height } = useWindowLayout();
  return (
    <EmptyState
      picture={
        <View style={[styles.frame, { height: height * WINDOW_HEIGHT_FRACTION }]}>
          <DesignPicture design={getDesign()} fronts="ajar" />
        </View>
      }
      title="No projects yet"
      message="Pick a plan and make it your size. The cut list and sheet layouts follow."
    >
      <Button
        label="Browse the catalog"
        onPress={() => navigation.navigate('Tabs', { screen: 'Catalog' })}
      />
      <Button label="Lay out a room" variant="secondary" onPress={startRoom} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch' },
});
