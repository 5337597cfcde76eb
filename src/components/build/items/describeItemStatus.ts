import { classifyCustomBox, generateItemModel } from '@core/project';
import type { SceneItem, Unit } from '@core/types';
import { formatSize } from '@core/units';

import type { BuildEditorState } from '../useBuildEditor';

/** The item's size, after anything that the maker should know about it. */
export function describeItemStatus(editor: BuildEditorState, item: SceneItem, unit: Unit): string {
  const { size } = generateItemModel(item, editor.content.settings.construction).carcassBounds;
  const { id, hidden, customBox, componentKind } = item;
  return [
    editor.overlappingIds.includes(id) && 'Overlaps',
    hidden && 'Hidden',
    customBox && classifyCustomBox(customBox, componentKind) === 'placeholder' && 'Placeholder',
    formatSize([size.x, size.y, size.z], unit),
  ]
    .filter(Boolean)
    .join(' · ');
}
