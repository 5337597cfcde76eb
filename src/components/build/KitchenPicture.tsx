import once from 'lodash/once';
import uniqueId from 'lodash/uniqueId';

import { ProjectPicture } from '@/components/project';
import { createExampleKitchen } from '@core/sceneEditor';

const getKitchen = once(() => createExampleKitchen(() => uniqueId('example-kitchen-')));

/** Shows a new maker what Build makes. */
export function KitchenPicture() {
  return <ProjectPicture content={getKitchen()} />;
}
