import { Button, ModalSheet, Notice, Text } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { describeLine, describeMissingTotal, type QuoteLine } from '@core/quote';
import type { Unit } from '@core/types';

import type { QuoteEditor } from './useQuoteEditor';

function describeMissingLine(line: QuoteLine, unit: Unit): string {
  if (line.quantity !== null) return describeLine(line, unit);
  return line.kind === 'labour'
    ? 'Hours of work'
    : `Number of sheets of ${describeLine(line, unit)}`;
}

/** Says why the quote cannot be exported. */
export function MissingTotalDialog({
  editor,
  onClose,
}: {
  editor: QuoteEditor;
  onClose: () => void;
}) {
  const { unit } = useLengthDisplay();
  const missingNames = editor.lines
    .filter((line) => line.amountMinor === null)
    .map((line) => describeMissingLine(line, unit));
  return (
    <ModalSheet
      title="No total to send yet"
      onClose={onClose}
      footer={<Button label="Back to the quote" onPress={onClose} />}
    >
      {missingNames.length > 0 && (
        <Text color="textSecondary">
          {"An empty field is never counted as free. Enter 0 for anything that you don't charge."}
        </Text>
      )}
      <Notice
        tone="warning"
        title={describeMissingTotal(editor)}
        message={missingNames.join('\n') || 'Check the prices and the quantities.'}
      />
    </ModalSheet>
  );
}
