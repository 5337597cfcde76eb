import { BoundedLengthField } from '@/components/editor/controls/BoundedLengthField';
import { Notice } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { MAX_PANEL_THICKNESS_MM, MIN_PANEL_THICKNESS_MM } from '@core/construction';
import { classifyCustomBox, MAX_SCENE_LENGTH_MM } from '@core/project';
import type { ComponentKind, CustomBox, Unit } from '@core/types';
import { formatLength } from '@core/units';

const SIZE_FIELDS: { key: keyof CustomBox; label: string }[] = [
  { key: 'w', label: 'Width' },
  { key: 'h', label: 'Height' },
  { key: 'd', label: 'Depth' },
];

/** Why the box is not cut from a sheet, or null if it is. */
function describeUncutBox(box: CustomBox, kind: ComponentKind | undefined, unit: Unit) {
  if (classifyCustomBox(box, kind) === 'panel') return null;
  if (kind === 'worktop') return 'A worktop is bought by length. It is listed under Hardware.';
  if (kind === 'appliance') return 'An appliance is a placeholder. It stays out of the cut list.';
  const maxThickness = formatLength(MAX_PANEL_THICKNESS_MM, unit);
  return `Thicker than ${maxThickness}, so this is a placeholder. It stays out of the cut list.`;
}

interface BoxSizeFieldsProps {
  box: CustomBox;
  componentKind?: ComponentKind;
  disabled?: boolean;
  /** Reports a change on each keystroke too. */
  live?: boolean;
  onChange: (changes: Partial<CustomBox>) => void;
}

export function BoxSizeFields({ box, componentKind, onChange, ...fieldProps }: BoxSizeFieldsProps) {
  const { unit } = useLengthDisplay();
  const message = describeUncutBox(box, componentKind, unit);
  return (
    <>
      {SIZE_FIELDS.map(({ key, label }) => (
        <BoundedLengthField
          key={key}
          {...fieldProps}
          label={label}
          valueMm={box[key]}
          precision={box[key] <= MAX_PANEL_THICKNESS_MM ? 'exact' : 'fine'}
          minMm={MIN_PANEL_THICKNESS_MM}
          maxMm={MAX_SCENE_LENGTH_MM}
          onCommit={(lengthMm) => onChange({ [key]: lengthMm })}
        />
      ))}
      {message && <Notice message={message} />}
    </>
  );
}
