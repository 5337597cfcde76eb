import { IconTile } from '@/components/ui';
import { formatCount } from '@core/cutList';

import { PaneSummary, SummaryButton } from './PaneSummary';
import type { EditorProps } from '../useBuildEditor';

/** The pane's header while nothing is selected. */
export function SceneSummary({ editor }: EditorProps) {
  const { content, overlappingIds } = editor;
  if (content.items.length === 0) {
    return (
      <PaneSummary
        leading={<IconTile icon="home" />}
        title="Your room is empty"
        subtitle="Set its size, then tap Add."
      />
    );
  }
  const hasOverlaps = overlappingIds.length > 0;
  return (
    <PaneSummary
      leading={hasOverlaps ? <IconTile icon="warning" tone="danger" /> : <IconTile icon="home" />}
      title={formatCount(content.items.length, 'item')}
      subtitle={
        hasOverlaps ? `${overlappingIds.length} overlapping, in red` : 'Tap one to select it'
      }
    >
      <SummaryButton label="Cut list" onPress={editor.openCutList} />
    </PaneSummary>
  );
}
