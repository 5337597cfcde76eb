import { Fragment } from 'react';

import { ListGroup, SectionHeader } from '@/components/ui';

import { ChoiceRow, ToolField } from './ToolFields';
import type { ToolFormState } from './useToolForm';

export function ToolForm<Input>({ form }: { form: ToolFormState<Input> }) {
  return (
    <>
      {form.presets.length > 1 && (
        <ListGroup padded>
          <ChoiceRow
            label="Which one"
            hint="Counted from the left"
            options={form.presets}
            selectedIndex={form.presetIndex}
            onSelect={form.selectPreset}
          />
        </ListGroup>
      )}
      {form.sections.map(({ title, fields }) => (
        <Fragment key={`${title}:${form.resetCount}`}>
          {title ? <SectionHeader title={title} /> : null}
          <ListGroup padded>
            {fields.map((field) => (
              <ToolField key={field.label} field={field} form={form} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </>
  );
}
