import { useState } from 'react';

import { FieldScope, Notice } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useValidateFields } from '@/hooks/useValidateFields';
import { useServices } from '@/stores/StoresProvider';
import { describeLine, describeQuantity } from '@core/quote';

import { BoardDialog } from './BoardDialog';
import { CostSection } from './CostSection';
import { PriceRow } from './PriceRow';
import type { QuoteEditor } from './useQuoteEditor';

export function SheetCosts({ editor }: { editor: QuoteEditor }) {
  const { unit } = useLengthDisplay();
  const { decimalSeparator } = useServices().locale;
  const validateFields = useValidateFields();
  const [openBoardKey, setOpenBoardKey] = useState<string | null>(null);
  const lines = editor.lines.filter((line) => line.kind === 'sheet');
  const openLine = lines.find((line) => line.boardKey === openBoardKey);
  if (lines.length === 0) return null;

  function openBoard(boardKey: string) {
    if (validateFields()) setOpenBoardKey(boardKey);
  }

  const notices = lines.map(
    (line) =>
      line.staleSheetCount !== null && (
        <Notice
          key={line.key}
          tone="warning"
          title={`${describeLine(line, unit)} needs a new count`}
          message={`Its parts or its sheet size changed after you entered ${describeQuantity(line.staleSheetCount, 'sheet', decimalSeparator)}.`}
          action={{
            label: 'Check the count',
            disabled: editor.isReadOnly,
            onPress: () => openBoard(line.boardKey),
          }}
        />
      ),
  );

  return (
    <>
      <CostSection editor={editor} kind="sheet" notices={notices}>
        {lines.map((line) => (
          <PriceRow
            key={line.key}
            editor={editor}
            line={line}
            onOpen={() => openBoard(line.boardKey)}
          />
        ))}
      </CostSection>
      {openLine && (
        <FieldScope>
          <BoardDialog editor={editor} line={openLine} onClose={() => setOpenBoardKey(null)} />
        </FieldScope>
      )}
    </>
  );
}
