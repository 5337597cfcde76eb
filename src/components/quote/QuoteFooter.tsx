import { useState } from 'react';
import { View } from 'react-native';

import { ActionBar, Button, FieldScope, LIMITED_FONT_SCALE, Text } from '@/components/ui';
import { useValidateFields } from '@/hooks/useValidateFields';
import { describeMissingTotal } from '@core/quote';

import { MissingTotalDialog } from './MissingTotalDialog';
import { QuotePdfDialog } from './QuotePdfDialog';
import type { QuoteEditor } from './useQuoteEditor';

/** The running total, and the button that makes the client's PDF. */
export function QuoteFooter({ editor, hidesBar }: { editor: QuoteEditor; hidesBar: boolean }) {
  const { totals, quote, formatAmount } = editor;
  const validateFields = useValidateFields();
  const [isExporting, setIsExporting] = useState(false);
  const closeDialog = () => setIsExporting(false);
  const totalName = quote.taxPct > 0 ? 'Total with tax' : 'Total';

  return (
    <>
      {!hidesBar && (
        <ActionBar>
          <View accessible aria-live="polite">
            <Text
              variant={totals ? 'heading' : 'subheading'}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              numeric
            >
              {totals ? formatAmount(totals.price.totalMinor) : 'No total yet'}
            </Text>
            <Text
              variant="caption"
              color={totals ? 'textMuted' : 'warning'}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {totals ? totalName : describeMissingTotal(editor)}
            </Text>
          </View>
          {/* It stays enabled without a total, since a field may hold the last price uncommitted. */}
          <Button
            label="Quote PDF"
            icon="document-outline"
            variant={totals ? 'primary' : 'secondary'}
            onPress={() => setIsExporting(validateFields())}
          />
        </ActionBar>
      )}
      {isExporting && totals && (
        <FieldScope>
          <QuotePdfDialog editor={editor} price={totals.price} onClose={closeDialog} />
        </FieldScope>
      )}
      {isExporting && !totals && <MissingTotalDialog editor={editor} onClose={closeDialog} />}
    </>
  );
}
