import { useState } from 'react';

import { BoundedLengthField } from '@/components/editor/controls/BoundedLengthField';
import { PaneSection } from '@/components/editor/layout/PaneSection';
import { usePaneLayout } from '@/components/editor/layout/usePaneLayout';
import { Button, IconTile, Notice } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useValidateFields } from '@/hooks/useValidateFields';
import { MAX_PANEL_THICKNESS_MM, MIN_PANEL_THICKNESS_MM } from '@core/construction';
import { getDefaultPieceBox } from '@core/sceneEditor';
import type { CustomBox } from '@core/types';

import { BoxSizeFields } from './BoxSizeFields';
import { PaneSummary, SummaryButton } from './PaneSummary';
import type { EditorProps } from '../useBuildEditor';

export function PieceSummary({ editor }: EditorProps) {
  const { firstPoint, pane, sendEvent, showPane } = editor;
  const { hasSidePanel } = usePaneLayout();
  return (
    <PaneSummary
      leading={<IconTile icon="pencil" />}
      title={firstPoint ? 'Opposite corner' : 'First corner'}
      subtitle="Press and hold to set it"
    >
      {firstPoint && (
        <SummaryButton
          label="Restart"
          variant="neutral"
          onPress={() => sendEvent({ type: 'selectTool', tool: 'piece' })}
        />
      )}
      {!firstPoint && !hasSidePanel && pane !== 'tool' && (
        <SummaryButton label="Sizes" variant="secondary" onPress={() => showPane('tool')} />
      )}
    </PaneSummary>
  );
}

export function PieceControls({ editor: { pieceOptions, firstPoint, sendEvent } }: EditorProps) {
  const { unit } = useLengthDisplay();
  const validateFields = useValidateFields();
  const [typedSizes, setTypedSizes] = useState<Partial<CustomBox>>({});
  const box = { ...getDefaultPieceBox(pieceOptions, unit), ...typedSizes };

  function addPiece() {
    if (validateFields())
      sendEvent({ type: 'addTypedPiece', size: { x: box.w, y: box.h, z: box.d } });
  }

  return (
    <>
      {pieceOptions.shape === 'panel' ? (
        <BoundedLengthField
          label="Thickness"
          hint="Of the panels that you draw"
          precision="exact"
          valueMm={pieceOptions.panelThicknessMm}
          minMm={MIN_PANEL_THICKNESS_MM}
          maxMm={MAX_PANEL_THICKNESS_MM}
          onCommit={(panelThicknessMm) =>
            sendEvent({ type: 'setPieceOptions', options: { panelThicknessMm } })
          }
        />
      ) : (
        <Notice message="A cube stands in for something that you don't cut, such as a boiler." />
      )}
      <PaneSection
        title="Or type its sizes"
        detail={firstPoint ? 'From the first corner' : undefined}
      >
        <BoxSizeFields
          live
          box={box}
          onChange={(changes) => setTypedSizes((sizes) => ({ ...sizes, ...changes }))}
        />
        <Button label="Add piece" onPress={addPiece} />
      </PaneSection>
    </>
  );
}
