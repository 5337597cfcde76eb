import * as z from 'zod';

import { FormField } from '@/components/form';
import { Button, ButtonRow, ModalSheet } from '@/components/ui';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useServices } from '@/stores/StoresProvider';
import { nameSchema } from '@core/project';
import { addExtraLine, removeExtraLine, updateExtraLine } from '@core/quote';
import type { ExtraLine } from '@core/types';

import type { QuoteEditor } from './useQuoteEditor';

const formSchema = z.object({ name: nameSchema });

interface ExtraLineDialogProps {
  editor: QuoteEditor;
  /** Omitted to add a line. */
  line?: ExtraLine;
  onClose: () => void;
}

export function ExtraLineDialog({ editor, line, onClose }: ExtraLineDialogProps) {
  const { createId } = useServices();
  const { control, submitForm } = useValidatedForm(
    formSchema,
    { name: line?.name ?? '' },
    async ({ name }) => {
      editor.editQuote((quote) =>
        line ? updateExtraLine(quote, line.id, { name }) : addExtraLine(quote, createId(), name),
      );
      onClose();
    },
  );

  function removeLine({ id }: ExtraLine) {
    editor.editQuote((quote) => removeExtraLine(quote, id));
    onClose();
  }

  return (
    <ModalSheet
      title={line ? 'Change line' : 'Add a line'}
      subtitle="It counts towards the total. Your client doesn't see it."
      onClose={onClose}
      footer={
        <ButtonRow>
          {line && <Button label="Remove" variant="dangerTint" onPress={() => removeLine(line)} />}
          <Button label={line ? 'Done' : 'Add'} onPress={submitForm} />
        </ButtonRow>
      }
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="sentences"
        autoFocus={!line}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </ModalSheet>
  );
}
