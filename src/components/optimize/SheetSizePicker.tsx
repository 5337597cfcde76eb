import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, LengthField, ListGroup, OptionCard } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import {
  describeRunProblem,
  findSettingProblem,
  formatSheetSize,
  getDefaultRunSettings,
  getSheetPresets,
  isSameSheetSize,
} from '@core/sheetLayout';
import { spacing } from '@core/theme';
import type { SheetSize } from '@core/types';

const SIDE_FIELDS = [
  { key: 'sheetLengthMm', label: 'Sheet length', hint: 'Along the grain' },
  { key: 'sheetWidthMm', label: 'Sheet width', hint: 'Across the grain' },
] as const;

interface SheetSizePickerProps {
  value: SheetSize;
  onChange: (size: SheetSize) => void;
}

export function SheetSizePicker({ value, onChange }: SheetSizePickerProps) {
  const { unit } = useLengthDisplay();
  const { isCompact, isNarrow } = useWindowLayout();
  const [isCustomChosen, setIsCustomChosen] = useState(false);
  const presets = getSheetPresets(unit);
  const isCustom = isCustomChosen || !presets.some(({ size }) => isSameSheetSize(size, value));

  function commitCustomSize(sheetSize: SheetSize) {
    const settings = { ...getDefaultRunSettings(unit), sheetSize };
    const problem = findSettingProblem('invalidSheetSize', settings);
    if (problem) return describeRunProblem(problem, unit).message;
    setIsCustomChosen(true);
    return onChange(sheetSize);
  }

  return (
    <>
      <View role="radiogroup" aria-label="Sheet size" style={styles.options}>
        {presets.map(({ name, size, system }) => (
          <OptionCard
            key={name}
            title={formatSheetSize(size, system === 'inch' ? 'in' : unit)}
            subtitle={name}
            checked={!isCustom && isSameSheetSize(size, value)}
            onPress={() => {
              setIsCustomChosen(false);
              onChange(size);
            }}
            style={isCompact || isNarrow ? styles.fullOption : styles.halfOption}
          />
        ))}
        <OptionCard
          title="Custom size"
          checked={isCustom}
          trailing={<Icon name="create-outline" color={isCustom ? 'accentText' : 'textMuted'} />}
          onPress={() => setIsCustomChosen(true)}
          style={styles.fullOption}
        />
      </View>
      {isCustom && (
        <ListGroup padded>
          {SIDE_FIELDS.map(({ key, label, hint }) => (
            <LengthField
              key={key}
              label={label}
              hint={hint}
              valueMm={value[key]}
              unit={unit}
              precision="fine"
              onCommit={(lengthMm) => commitCustomSize({ ...value, [key]: lengthMm })}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  halfOption: { flexGrow: 1, flexBasis: '40%' },
  fullOption: { width: '100%' },
});
