import { StyleSheet } from 'react-native';

import { AllowanceRow } from '@/components/paywall/AllowanceRow';
import { FieldRow, SegmentedControl, Text, UNIT_OPTIONS, useCommitFields } from '@/components/ui';
import { usePreferences } from '@/hooks/usePreferences';
import { generateItemModel } from '@core/project';
import { sizes } from '@core/theme';
import type { Unit } from '@core/types';
import { formatSize } from '@core/units';

import { InvalidParamsNotice } from './InvalidParamsNotice';
import { MeasurementSystemNotice } from './MeasurementSystemNotice';
import { ParamFields } from './ParamFields';
import { useEditedItem, type ItemIds } from './useEditedItem';

/** The item's lengths, the unit picker and the overall size. */
export function SizeControls(itemIds: ItemIds) {
  const edited = useEditedItem(itemIds);
  const { unit, setUnit } = usePreferences();
  const commitFields = useCommitFields();
  if (!edited) return null;

  function changeUnit(newUnit: Unit) {
    // Typed text belongs to the unit that it was typed in.
    commitFields();
    setUnit(newUnit);
  }

  const { size } = generateItemModel(edited.item, edited.settings.construction).overallBounds;
  return (
    <>
      {!edited.isReadOnly && <AllowanceRow kind="paramEdit" />}
      <InvalidParamsNotice {...itemIds} />
      <ParamFields {...itemIds} kind="length" />
      <FieldRow label="Unit">
        <SegmentedControl
          label="Unit"
          options={UNIT_OPTIONS}
          value={unit}
          onChange={changeUnit}
          style={styles.unitPicker}
        />
      </FieldRow>
      {!edited.isReadOnly && (
        <MeasurementSystemNotice
          projectId={itemIds.projectId}
          settings={edited.settings.construction}
        />
      )}
      <FieldRow label="Overall" hint="With any fronts and legs">
        <Text variant="label" color="textSecondary" numeric style={styles.overallSize}>
          {formatSize([size.x, size.y, size.z], unit)}
        </Text>
      </FieldRow>
    </>
  );
}

const styles = StyleSheet.create({
  overallSize: { flexShrink: 1 },
  unitPicker: { width: UNIT_OPTIONS.length * sizes.button },
});
