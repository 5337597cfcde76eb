import { StyleSheet } from 'react-native';

import { TextField, usePendingText, type TextFieldProps } from '@/components/ui';
import { quoteSchema } from '@core/project';
import { sizes, spacing } from '@core/theme';
import type { QuoteDetails } from '@core/types';

import type { QuoteEditor } from './useQuoteEditor';

interface DetailFieldProps extends Pick<TextFieldProps, 'label' | 'placeholder' | 'multiline'> {
  editor: QuoteEditor;
  name: keyof QuoteDetails;
}

/** One text of the client's PDF. */
export function DetailField({ editor, name, ...fieldProps }: DetailFieldProps) {
  const field = usePendingText({
    displayText: editor.quote[name],
    commitText(text) {
      const result = quoteSchema.shape[name].safeParse(text);
      if (!result.success) return result.error.issues[0]?.message;
      return editor.editQuote((quote) => ({ ...quote, [name]: result.data }));
    },
    live: false,
  });
  return (
    <TextField
      {...fieldProps}
      value={field.text}
      error={field.error}
      readOnly={editor.isReadOnly}
      autoCapitalize={fieldProps.multiline ? 'sentences' : 'words'}
      onChangeText={field.changeText}
      onBlur={field.commit}
      style={fieldProps.multiline && styles.multiline}
    />
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: sizes.touchTarget + 2 * spacing.md,
    paddingVertical: spacing.md,
    verticalAlign: 'top',
  },
});
