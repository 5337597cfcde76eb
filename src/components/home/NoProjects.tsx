import once from 'lodash/once';

import { DesignPicture } from '@/components/drawing';
import { Button, EmptyState } from '@/components/ui';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useStartRoom } from '@/hooks/useStartRoom';
import { getPlanTemplate } from '@core/catalog';
import { createPlanProject, generateDesign } from '@core/project';

const PLAN_ID = 'three-bay-wardrobe';

const getDesign = once(() =>
  generateDesign(createPlanProject(getPlanTemplate(PLAN_ID), { itemId: PLAN_ID, unit: 'mm' })),
);

/** A new account's Home: a wardrobe from the catalog, and the two ways to start. */
export function NoProjects() {
  const navigation = useRootNavigation();
  const startRoom = useStartRoom();
  return (
    <EmptyState
      picture={<DesignPicture design={getDesign()} fronts="ajar" />}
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
