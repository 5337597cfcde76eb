import { applyConstructionSettings } from '@/components/editor/controls/useCommitConstruction';
import { ModalSheet, SegmentedControl, SwitchRow, UNIT_OPTIONS } from '@/components/ui';
import { useDraftActions } from '@/hooks/useDraft';
import { usePreferences } from '@/hooks/usePreferences';
import type { Unit } from '@core/types';

const FINE_STEPS: Record<Unit, string> = { mm: '0.1 mm', cm: '0.01 cm', in: '1/32 in' };

interface CutListOptionsSheetProps {
  projectId: string;
  deductBands: boolean;
  isReadOnly: boolean;
  onClose: () => void;
}

export function CutListOptionsSheet({
  projectId,
  deductBands,
  isReadOnly,
  onClose,
}: CutListOptionsSheetProps) {
  const { unit, setUnit, finePrecision, setFinePrecision } = usePreferences();
  const { edit } = useDraftActions(projectId);

  function setDeductBands(value: boolean): void {
    edit((content) => applyConstructionSettings(content, { deductBands: value }));
  }

  return (
    <ModalSheet title="Cut list options" onClose={onClose}>
      <SegmentedControl label="Unit" options={UNIT_OPTIONS} value={unit} onChange={setUnit} />
      <SwitchRow
        flush
        icon="locate-outline"
        title="Fine precision"
        subtitle={`Shows finished sizes to ${FINE_STEPS[unit]}, as cut sizes always are.`}
        value={finePrecision}
        onChange={setFinePrecision}
      />
      <SwitchRow
        flush
        icon="contract-outline"
        title="Deduct edge bands"
        subtitle="Takes the bands off this project's cut sizes. Turn it off if your cutting service does that."
        value={deductBands}
        onChange={setDeductBands}
        disabled={isReadOnly}
      />
    </ModalSheet>
  );
}
