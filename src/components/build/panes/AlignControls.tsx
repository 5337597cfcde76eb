import { IconTile, ListRow, Notice } from '@/components/ui';
import { alignItem, ALIGNMENTS, type Alignment } from '@core/sceneEditor';

import { ActionGrid } from './ActionGrid';
import { ItemTile } from '../items/ItemTile';
import type { ItemProps } from '../useBuildEditor';

const ALIGNMENT_NAMES: Record<Alignment, string> = {
  left: 'Left',
  center: 'Centre',
  right: 'Right',
  front: 'Front',
  back: 'Back',
  top: 'Top',
};

export function AlignControls({ editor, item }: ItemProps) {
  const { alignTarget: target } = editor;
  if (editor.content.items.length < 2)
    return <Notice message="Add another item to align this one to." />;

  const actions = ALIGNMENTS.map((alignment) => ({
    label: ALIGNMENT_NAMES[alignment],
    accessibilityLabel: `Align ${ALIGNMENT_NAMES[alignment].toLowerCase()}`,
    onPress: () =>
      target &&
      editor.editItem(item.id, (content, current) =>
        alignItem(content, current, target, alignment),
      ),
  }));
  return (
    <>
      <ListRow
        flush
        title={target ? `Align to ${target.name}` : 'Tap the item to align to'}
        subtitle={target ? 'Tap another item to change it' : 'Or choose it from the list'}
        leading={
          target ? (
            <ItemTile editor={editor} item={target} />
          ) : (
            <IconTile icon="locate" tone="neutral" />
          )
        }
        onPress={() => editor.showDialog('alignTarget')}
      />
      <ActionGrid actions={actions} columnCount={3} disabled={!target || editor.isReadOnly} />
    </>
  );
}
