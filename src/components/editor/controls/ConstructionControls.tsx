import { useState } from 'react';

import { FieldMessage, SegmentedControl, SwitchRow, type Option } from '@/components/ui';
import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useReadOnlyMessage } from '@/hooks/useReadOnlyMessage';
import {
  constructionSettingLimits,
  convertConstructionSettings,
  defineFigure,
  getUnitSystem,
  type MeasurementSystem,
} from '@core/construction';
import type { ConstructionSettings, ProjectContent } from '@core/types';

import { BoundedLengthField } from './BoundedLengthField';
import { useCommitConstruction } from './useCommitConstruction';
import { PaneSection } from '../layout/PaneSection';

type SettingKey = keyof ConstructionSettings;
type LengthSettingKey = keyof typeof constructionSettingLimits;

const INITIAL_DRAWER_BOX_THICKNESS_MM = defineFigure(16, 5 / 8);

const SYSTEM_OPTIONS: Option<MeasurementSystem>[] = [
  { value: 'metric', label: 'Metric stock' },
  { value: 'inch', label: 'Inch stock' },
];
const SLIDE_MOUNT_OPTIONS: Option<ConstructionSettings['slideMount']>[] = [
  { value: 'side', label: 'Side-mount' },
  { value: 'undermount', label: 'Undermount' },
];
const SLIDE_LENGTH_OPTIONS: Option<ConstructionSettings['slideLengthSystem']>[] = [
  { value: 'metric', label: 'Metric lengths' },
  { value: 'inch', label: 'Inch lengths' },
];

/** The project's construction settings. A change that makes any item unbuildable is refused. */
export function ConstructionControls({ projectId }: { projectId: string }) {
  const content = useCommittedDraft(projectId)?.content;
  const commitConstruction = useCommitConstruction(projectId);
  const disabled = useReadOnlyMessage(projectId) !== null;
  const { unit } = useLengthDisplay();
  const [refusal, setRefusal] = useState<{
    key: SettingKey;
    message: string | null;
    content: ProjectContent;
  }>();
  if (!content) return null;
  const settings = content.settings.construction;

  const chooseSetting = <Key extends SettingKey>(key: Key, value: ConstructionSettings[Key]) =>
    setRefusal({ key, message: commitConstruction({ [key]: value }), content });

  const chooseSystem = (system: MeasurementSystem) => {
    const message = commitConstruction(convertConstructionSettings(settings, system));
    setRefusal({ key: 'measurementSystem', message, content });
  };

  const renderRefusal = (key: SettingKey) =>
    refusal?.key === key && refusal.content === content && <FieldMessage error={refusal.message} />;

  function renderLengthField(key: LengthSettingKey, label: string, hint: string) {
    const valueMm = settings[key];
    if (valueMm === null) return null;
    return (
      <BoundedLengthField
        {...constructionSettingLimits[key]}
        label={label}
        hint={hint}
        valueMm={valueMm}
        errorPrefix={`${label} must be`}
        precision="exact"
        disabled={disabled}
        onCommit={(lengthMm) => commitConstruction({ [key]: lengthMm })}
      />
    );
  }

  return (
    <>
      <PaneSection title="Construction" detail="For the whole project">
        <SegmentedControl
          label="Stock sizes"
          options={SYSTEM_OPTIONS}
          value={settings.measurementSystem}
          disabled={disabled}
          onChange={chooseSystem}
        />
        {renderRefusal('measurementSystem')}
        {renderLengthField('backThicknessMm', 'Back thickness', 'Drawer bottoms too')}
        {renderLengthField('frontGapMm', 'Front gap', 'Between doors and drawers')}
      </PaneSection>
      <PaneSection title="Edge bands">
        {renderLengthField('carcassBandMm', 'Carcass band', 'Sides, shelves and boxes')}
        {renderLengthField('frontBandMm', 'Front band', 'Doors and drawer fronts')}
        <SwitchRow
          flush
          title="Deduct bands from cut sizes"
          subtitle="Turn off if your cutting service deducts them"
          value={settings.deductBands}
          disabled={disabled}
          onChange={(value) => chooseSetting('deductBands', value)}
        />
        {renderRefusal('deductBands')}
      </PaneSection>
      <PaneSection title="Drawer boxes">
        <SwitchRow
          flush
          title="Same board as the carcass"
          value={settings.drawerBoxThicknessMm === null}
          disabled={disabled}
          onChange={(followsCarcass) =>
            chooseSetting(
              'drawerBoxThicknessMm',
              followsCarcass ? null : INITIAL_DRAWER_BOX_THICKNESS_MM[getUnitSystem(unit)],
            )
          }
        />
        {renderRefusal('drawerBoxThicknessMm')}
        {renderLengthField('drawerBoxThicknessMm', 'Box thickness', 'Sides, front and back')}
      </PaneSection>
      <PaneSection title="Drawer slides">
        <SegmentedControl
          label="Slide type"
          options={SLIDE_MOUNT_OPTIONS}
          value={settings.slideMount}
          disabled={disabled}
          onChange={(value) => chooseSetting('slideMount', value)}
        />
        {renderRefusal('slideMount')}
        {settings.slideMount === 'undermount' && (
          <FieldMessage hint="Boxes too thick for undermount slides are cut from thinner board." />
        )}
        <SegmentedControl
          label="Slide lengths"
          options={SLIDE_LENGTH_OPTIONS}
          value={settings.slideLengthSystem}
          disabled={disabled}
          onChange={(value) => chooseSetting('slideLengthSystem', value)}
        />
        {renderRefusal('slideLengthSystem')}
      </PaneSection>
    </>
  );
}
