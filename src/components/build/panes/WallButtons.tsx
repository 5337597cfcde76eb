import upperFirst from 'lodash/upperFirst';

import { Text } from '@/components/ui';
import { useDraftActions } from '@/hooks/useDraft';
import { useToast } from '@/hooks/useToast';
import { findItem, placeAgainstWall, WALLS, type Wall } from '@core/sceneEditor';

import { ActionGrid } from './ActionGrid';
import type { ItemProps } from '../useBuildEditor';

/** Turns the item's back to a wall and moves it to the first free space there. */
export function WallButtons({ editor, item }: ItemProps) {
  const { getContent } = useDraftActions(editor.projectId);
  const showToast = useToast();
  if (!editor.content.settings.room) return null;

  function moveToWall(wall: Wall) {
    const content = getContent() ?? editor.content;
    const placed = placeAgainstWall(content, findItem(content, item.id) ?? item, wall);
    if (placed) editor.editItem(item.id, () => placed);
    else showToast(`There isn't enough free space along the ${wall} wall.`, 'danger');
  }

  const actions = WALLS.map((wall) => ({
    label: upperFirst(wall),
    accessibilityLabel: `Put against the ${wall} wall`,
    onPress: () => moveToWall(wall),
  }));
  return (
    <>
      <Text variant="bodyStrong">Put against a wall</Text>
      <ActionGrid actions={actions} columnCount={WALLS.length} disabled={editor.isReadOnly} />
    </>
  );
}
