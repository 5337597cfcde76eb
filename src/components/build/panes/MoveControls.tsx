import { BoundedLengthField } from '@/components/editor/controls/BoundedLengthField';
import { getItemDistance, setItemDistance } from '@core/sceneEditor';
import type { Axis } from '@core/types';

import { WallButtons } from './WallButtons';
import type { ItemProps } from '../useBuildEditor';

const DISTANCE_FIELDS: { axis: Axis; label: string }[] = [
  { axis: 'x', label: 'From the left' },
  { axis: 'z', label: 'From the back' },
  { axis: 'y', label: 'Above the floor' },
];

export function MoveControls({ editor, item }: ItemProps) {
  return (
    <>
      <WallButtons editor={editor} item={item} />
      {DISTANCE_FIELDS.map(({ axis, label }) => {
        const { distanceMm, ...limits } = getItemDistance(editor.content, item, axis);
        return (
          <BoundedLengthField
            key={axis}
            label={label}
            valueMm={distanceMm}
            {...limits}
            disabled={editor.isReadOnly}
            onCommit={(lengthMm) =>
              editor.editItem(item.id, (content, current) =>
                setItemDistance(content, current, axis, lengthMm),
              )
            }
          />
        );
      })}
    </>
  );
}
