import { useState } from 'react';

import { SaveButton } from '@/components/editor/draft/SaveButton';
import { Button, ScreenHeader, useCommitFields, type ColumnWidth } from '@/components/ui';
import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useToast } from '@/hooks/useToast';
import { useValidateFields } from '@/hooks/useValidateFields';
import { colors } from '@core/theme';

import { CurrencyDialog } from './CurrencyDialog';
import type { QuoteEditor } from './useQuoteEditor';

/** Back, the currency and Save. */
export function QuoteHeader({ editor, width }: { editor: QuoteEditor; width: ColumnWidth }) {
  const { projectId, content, quote, isReadOnly } = editor;
  const navigation = useRootNavigation();
  const draft = useCommittedDraft(projectId);
  const validateFields = useValidateFields();
  const commitFields = useCommitFields();
  const showToast = useToast();
  const [isChoosingCurrency, setIsChoosingCurrency] = useState(false);

  function prepareSave(): boolean {
    if (!content.quote) editor.editQuote((newQuote) => newQuote);
    return validateFields();
  }

  function openCurrencyDialog() {
    // An invalid field does not block it: that field may hold a price in the intended currency.
    commitFields();
    setIsChoosingCurrency(true);
  }

  return (
    <>
      <ScreenHeader title="Quote" subtitle={content.name} width={width} onBack={navigation.goBack}>
        <Button
          label={quote.currencyCode}
          accessibilityLabel={`Currency, ${quote.currencyCode}`}
          variant="plain"
          size="small"
          trailingIcon="chevron-down"
          disabled={isReadOnly}
          onPress={openCurrencyDialog}
          style={{ backgroundColor: colors.card }}
        />
        {!isReadOnly && (
          <SaveButton
            projectId={projectId}
            size="small"
            variant={draft?.isSaved && !draft.hasUnsavedChanges ? 'secondary' : 'primary'}
            onBeforeSave={prepareSave}
            onSaved={() => showToast('Quote saved.')}
          />
        )}
      </ScreenHeader>
      {isChoosingCurrency && (
        <CurrencyDialog editor={editor} onClose={() => setIsChoosingCurrency(false)} />
      )}
    </>
  );
}
