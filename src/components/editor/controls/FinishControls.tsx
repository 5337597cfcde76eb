import { SegmentedControl } from '@/components/ui';
import { useDraftActions } from '@/hooks/useDraft';
import type { Appearance } from '@core/catalog';
import { generateItemModel } from '@core/project';
import { updateItem } from '@core/sceneEditor';
import { finishes, materialNames } from '@core/theme';
import { MATERIALS, type PartRole, type SceneItem } from '@core/types';

import { FinishPicker } from './FinishPicker';
import { useEditedItem, type ItemIds } from './useEditedItem';
import { PaneSection } from '../layout/PaneSection';

const MATERIAL_OPTIONS = MATERIALS.map((value) => ({ value, label: materialNames[value] }));
const FRONT_ROLES: readonly PartRole[] = ['door', 'drawerFront', 'fixedFront'];

const CARCASS = { title: 'Carcass', materialKey: 'material', finishKey: 'finishId' } as const;
const FRONTS = {
  title: 'Fronts',
  materialKey: 'frontMaterial',
  finishKey: 'frontFinishId',
} as const;

/** Fronts that are cut from the carcass's board follow a change of its material. */
function applyAppearance(item: SceneItem, changes: Partial<Appearance>): SceneItem {
  const sharesBoard = item.frontMaterial === item.material && item.frontFinishId === item.finishId;
  const frontMaterial = sharesBoard && changes.material ? changes.material : item.frontMaterial;
  return { ...item, frontMaterial, ...changes };
}

/** The material and finish of the item's carcass and, if it has any, of its fronts. */
export function FinishControls({ projectId, itemId }: ItemIds) {
  const edited = useEditedItem({ projectId, itemId });
  const { edit } = useDraftActions(projectId);
  if (!edited) return null;

  const { item, settings, isReadOnly } = edited;
  const { parts } = generateItemModel(item, settings.construction);
  const hasFronts = parts.some(({ role }) => FRONT_ROLES.includes(role));
  const changeAppearance = (changes: Partial<Appearance>) =>
    edit((content) => updateItem(content, itemId, (current) => applyAppearance(current, changes)));

  return (hasFronts ? [CARCASS, FRONTS] : [CARCASS]).map(({ title, materialKey, finishKey }) => (
    <PaneSection
      key={title}
      title={item.customBox ? 'Board' : title}
      detail={`${finishes[item[finishKey]].name} · ${materialNames[item[materialKey]]}`}
    >
      <FinishPicker
        label={`${title} finish`}
        value={item[finishKey]}
        disabled={isReadOnly}
        onChange={(finishId) => changeAppearance({ [finishKey]: finishId })}
      />
      <SegmentedControl
        label={`${title} material`}
        options={MATERIAL_OPTIONS}
        value={item[materialKey]}
        disabled={isReadOnly}
        onChange={(material) => changeAppearance({ [materialKey]: material })}
      />
    </PaneSection>
  ));
}
