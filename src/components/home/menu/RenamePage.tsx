import * as z from 'zod';

import { FormField } from '@/components/form';
import { Button, ButtonRow, Notice } from '@/components/ui';
import { useProjectActions } from '@/hooks/useProjects';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { nameSchema } from '@core/project';

import type { MenuPageProps } from './menuPage';

const renameSchema = z.object({ name: nameSchema });

export function RenamePage({ project, onClose }: MenuPageProps) {
  const { renameProject } = useProjectActions();
  const form = useValidatedForm(renameSchema, { name: project.content.name }, async ({ name }) => {
    await renameProject(project.id, name);
    onClose();
  });
  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="sentences"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      {form.error && <Notice tone="danger" message={form.error} />}
      <ButtonRow>
        <Button label="Cancel" variant="neutral" onPress={onClose} />
        <Button label="Rename" busy={form.isSubmitting} onPress={form.submitForm} />
      </ButtonRow>
    </>
  );
}
