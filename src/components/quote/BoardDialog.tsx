import { SheetSizePicker } from '@/components/optimize/SheetSizePicker';
import {
  Button,
  ButtonRow,
  ModalSheet,
  Notice,
  SectionHeader,
  useCommitFields,
} from '@/components/ui';
import { useLastRun } from '@/hooks/useLastRun';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { formatCount } from '@core/cutList';
import { MAX_QUOTE_QUANTITY } from '@core/project';
import { describeLine, setBoardSheetSize, setSheetCount, type SheetLine } from '@core/quote';
import { isSameSheetSize } from '@core/sheetLayout';

import { FactorRow } from './FactorRow';
import type { QuoteEditor } from './useQuoteEditor';

/** The board's sheets in the project's current layout, if that is on the quoted sheet size. */
function useLayoutSheetCount(projectId: string, { boardKey, sheetSize }: SheetLine): number | null {
  const { run, isCurrent } = useLastRun(projectId);
  const board = run?.boards.find((candidate) => candidate.boardKey === boardKey);
  return isCurrent && board && isSameSheetSize(board, sheetSize) ? board.layout.sheetCount : null;
}

interface BoardDialogProps {
  editor: QuoteEditor;
  line: SheetLine;
  onClose: () => void;
}

/** How many sheets of one board are charged, and their size. */
export function BoardDialog({ editor, line, onClose }: BoardDialogProps) {
  const { boardKey, quantity, estimatedSheetCount } = line;
  const { unit } = useLengthDisplay();
  const commitFields = useCommitFields();
  const layoutSheetCount = useLayoutSheetCount(editor.projectId, line);

  function changeCount(sheetCount: number | null) {
    editor.editQuote((quote) => setSheetCount(quote, line, sheetCount));
  }

  function commitAndClose() {
    if (commitFields()) onClose();
  }

  return (
    <ModalSheet
      title={describeLine(line, unit)}
      onClose={commitAndClose}
      footer={
        <ButtonRow>
          {estimatedSheetCount !== null && quantity !== estimatedSheetCount && (
            <Button label="Use estimate" variant="neutral" onPress={() => changeCount(null)} />
          )}
          <Button label="Done" onPress={commitAndClose} />
        </ButtonRow>
      }
    >
      {estimatedSheetCount === null && (
        <Notice
          tone="warning"
          message="Not every part can be cut from this sheet. Choose a larger one, or enter the number of sheets yourself."
        />
      )}
      <FactorRow
        title="Sheets to charge"
        detail={
          estimatedSheetCount === null
            ? undefined
            : `The estimate is ${estimatedSheetCount}. You can charge part of a sheet.`
        }
        value={quantity}
        max={MAX_QUOTE_QUANTITY}
        suffix="sheets"
        disabled={editor.isReadOnly}
        onChange={changeCount}
      />
      {layoutSheetCount !== null && layoutSheetCount !== quantity && (
        <Notice
          message={`Your sheet layout uses ${formatCount(layoutSheetCount, 'sheet')}.`}
          action={{
            label: `Charge ${layoutSheetCount}`,
            onPress: () => changeCount(layoutSheetCount),
          }}
        />
      )}
      <SectionHeader title="Sheet size" detail="Each size has its own price" />
      <SheetSizePicker
        value={line.sheetSize}
        onChange={(size) => editor.editQuote((quote) => setBoardSheetSize(quote, boardKey, size))}
      />
    </ModalSheet>
  );
}
