import { NumberField } from '@/components/ui';
import { parseAngle, rotateItem } from '@core/sceneEditor';

import { ActionGrid } from './ActionGrid';
import { WallButtons } from './WallButtons';
import type { ItemProps } from '../useBuildEditor';

export function RotateControls({ editor, item }: ItemProps) {
  const rotateBy = (angleDeg: number) =>
    editor.editItem(item.id, (content, current) =>
      rotateItem(content, current, current.rotationY + angleDeg),
    );

  function commitAngle(text: string) {
    const angleDeg = parseAngle(text);
    if (angleDeg === null) return 'Enter an angle from -360 to 360, such as 45.';
    editor.editItem(item.id, (content, current) => rotateItem(content, current, angleDeg));
    return null;
  }

  return (
    <>
      <ActionGrid
        actions={[
          {
            label: '90° left',
            accessibilityLabel: 'Rotate 90° left',
            icon: 'return-up-back',
            onPress: () => rotateBy(90),
          },
          {
            label: '90° right',
            accessibilityLabel: 'Rotate 90° right',
            icon: 'return-up-forward',
            onPress: () => rotateBy(-90),
          },
        ]}
        columnCount={2}
        disabled={editor.isReadOnly}
      />
      <NumberField
        label="Angle"
        hint="Anticlockwise from above"
        text={String(item.rotationY)}
        suffix="°"
        allowNegative
        disabled={editor.isReadOnly}
        onCommit={commitAngle}
      />
      <WallButtons editor={editor} item={item} />
    </>
  );
}
