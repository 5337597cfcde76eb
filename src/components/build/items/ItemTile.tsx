import { IconTile } from '@/components/ui';

import type { ItemProps } from '../useBuildEditor';

export function ItemTile({ editor, item }: ItemProps) {
  if (editor.overlappingIds.includes(item.id)) return <IconTile icon="warning" tone="danger" />;
  return (
    <IconTile
      icon={item.templateId ? 'cube' : 'layers'}
      tone={item.hidden ? 'neutral' : 'accent'}
    />
  );
}
