import { LengthField, Slider, Stepper } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { getParamRange } from '@core/catalog';
import type { ParamDef } from '@core/types';
import { formatLength, formatLengthValue } from '@core/units';

import { useEditedItem, type ItemIds } from './useEditedItem';
import { useParamField, type ParamFieldProps } from './useParamField';
import { usePaneLayout } from '../layout/usePaneLayout';

/** In a narrower pane, a slider beside its field is too short to be set accurately. */
const INLINE_SLIDER_MIN_PANE_WIDTH = 360;

function LengthParamField(props: ParamFieldProps) {
  const { paramDef, disabled } = props;
  const { unit } = useLengthDisplay();
  const field = useParamField(props);
  const { paneWidth, isLargeWindow } = usePaneLayout();
  const precision = paramDef.key === 'thicknessMm' ? 'exact' : 'standard';
  const { min, max } = getParamRange(paramDef, unit);
  return (
    <LengthField
      label={paramDef.label}
      hint={[min, max].map((limit) => formatLengthValue(limit, unit, precision)).join('–')}
      valueMm={field.value}
      unit={unit}
      precision={precision}
      error={field.limitMessage}
      disabled={disabled}
      onCommit={field.commitTypedValue}
      stacksAccessory={isLargeWindow || paneWidth < INLINE_SLIDER_MIN_PANE_WIDTH}
      accessory={
        <Slider
          label={paramDef.label}
          value={field.value}
          valueText={formatLength(field.value, unit, precision)}
          min={min}
          max={max}
          step={field.stepMm}
          disabled={disabled}
          onPreview={field.previewSliderValue}
          onCommit={field.commitSliderValue}
        />
      }
    />
  );
}

function CountParamField(props: ParamFieldProps) {
  const { label, min, max } = props.paramDef;
  const field = useParamField(props);
  return (
    <Stepper
      label={label}
      hint={`${min}–${max}`}
      value={field.value}
      min={min}
      max={max}
      error={field.limitMessage}
      disabled={props.disabled}
      onChange={field.commitCount}
    />
  );
}

/** A field for each of the item's params of `kind`. */
export function ParamFields({ kind, ...itemIds }: ItemIds & Pick<ParamDef, 'kind'>) {
  const edited = useEditedItem(itemIds);
  if (!edited?.template) return null;

  const { item, template, settings, isReadOnly } = edited;
  const context = { template, params: item.params, construction: settings.construction };
  const Field = kind === 'length' ? LengthParamField : CountParamField;
  return template.params
    .filter((paramDef) => paramDef.kind === kind)
    .map((paramDef) => (
      <Field
        key={`${item.id}/${paramDef.key}`}
        {...itemIds}
        context={context}
        paramDef={paramDef}
        disabled={isReadOnly}
      />
    ));
}
