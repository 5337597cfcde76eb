import { useState } from 'react';

import { ListRow } from '@/components/ui';
import { useValidateFields } from '@/hooks/useValidateFields';
import { MAX_EXTRA_LINE_COUNT } from '@core/project';

import { CostSection } from './CostSection';
import { ExtraLineDialog } from './ExtraLineDialog';
import { PriceRow } from './PriceRow';
import type { QuoteEditor } from './useQuoteEditor';

export function ExtraCosts({ editor }: { editor: QuoteEditor }) {
  const validateFields = useValidateFields();
  /** `lineId` is null for a new line. */
  const [dialog, setDialog] = useState<{ lineId: string | null } | null>(null);
  const lines = editor.lines.filter((line) => line.kind === 'extra');
  const isFull = lines.length >= MAX_EXTRA_LINE_COUNT;

  function openDialog(lineId: string | null) {
    if (validateFields()) setDialog({ lineId });
  }

  return (
    <>
      <CostSection editor={editor} kind="extra">
        {lines.map((line) => (
          <PriceRow
            key={line.key}
            editor={editor}
            line={line}
            onOpen={() => openDialog(line.key)}
          />
        ))}
        <ListRow
          flush
          icon="add"
          title="Add a line"
          subtitle={
            isFull
              ? `A quote holds ${MAX_EXTRA_LINE_COUNT} extra lines at most.`
              : 'Delivery, lighting, paint or anything else'
          }
          chevron={false}
          disabled={editor.isReadOnly || isFull}
          onPress={() => openDialog(null)}
        />
      </CostSection>
      {dialog && (
        <ExtraLineDialog
          editor={editor}
          line={editor.quote.extraLines.find(({ id }) => id === dialog.lineId)}
          onClose={() => setDialog(null)}
        />
      )}
    </>
  );
}
