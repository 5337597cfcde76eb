import { useRef, useState } from 'react';
import type { View } from 'react-native';

import { ExportFooter, PaperSizeControl, usePaperSize } from '@/components/export';
import { ModalSheet, useCommitFields } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import { useDraftActions } from '@/hooks/useDraft';
import { useExport } from '@/hooks/useExport';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useServices } from '@/stores/StoresProvider';
import { generateDesign } from '@core/project';
import type { ClientPrice } from '@core/quote';
import { createQuoteDocument } from '@core/reports';

import { DetailField } from './DetailField';
import type { QuoteEditor } from './useQuoteEditor';

interface QuotePdfDialogProps {
  editor: QuoteEditor;
  price: ClientPrice;
  onClose: () => void;
}

export function QuotePdfDialog({ editor, price, onClose }: QuotePdfDialogProps) {
  const { content, quote } = editor;
  const { clock, locale, scheduler } = useServices();
  const { getContent, save } = useDraftActions(editor.projectId);
  const draft = useCommittedDraft(editor.projectId);
  const [savedContent] = useState(draft?.isSaved && !draft.hasUnsavedChanges ? getContent() : null);
  const display = useLengthDisplay();
  const paperSize = usePaperSize();
  const commitFields = useCommitFields();
  const exportFile = useExport();
  const anchorRef = useRef<View>(null);

  const pdfExport = useAsyncAction(async () => {
    if (!commitFields()) return;
    // If these details are the only change, leaving them unsaved would make an approval look old.
    if (savedContent && getContent() !== savedContent) await save();
    // Lets the spinner render before a large document blocks the thread.
    await scheduler.yieldToEventLoop();
    const projectName = content.name;
    const pdf = createQuoteDocument({
      projectName,
      design: generateDesign(content),
      // The draft has the text that was committed above, and this render does not.
      details: getContent()?.quote ?? quote,
      price,
      currencyCode: quote.currencyCode,
      locale,
      display,
      paperSize,
      date: clock.now(),
    });
    await exportFile({
      projectName,
      title: 'quote',
      content: { format: 'pdf', ...pdf },
      anchorRef,
    });
    onClose();
  });

  return (
    <ModalSheet
      title="Quote PDF"
      subtitle="Your costs and markup are left out."
      onClose={() => commitFields() && onClose()}
      footer={<ExportFooter action={pdfExport} anchorRef={anchorRef} />}
    >
      <DetailField editor={editor} name="clientName" label="Client" placeholder="Optional" />
      <DetailField
        editor={editor}
        name="businessName"
        label="Your business"
        placeholder="Optional"
      />
      <DetailField
        editor={editor}
        name="contactDetails"
        label="Your contact details"
        placeholder="Address, phone, tax number"
        multiline
      />
      <DetailField
        editor={editor}
        name="terms"
        label="Terms"
        placeholder="Deposit, lead time, how long the price holds"
        multiline
      />
      <PaperSizeControl />
    </ModalSheet>
  );
}
