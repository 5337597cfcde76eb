import { StyleSheet, View } from 'react-native';

import { ListGroup, ListRow, SegmentedControl, SwitchRow, UNIT_OPTIONS } from '@/components/ui';
import { usePreferences } from '@/hooks/usePreferences';
import { spacing } from '@core/theme';
import type { Unit } from '@core/types';

const FINE_PRECISION_HINTS: Record<Unit, string> = {
  mm: 'Part sizes to 0.1 mm, not 1 mm',
  cm: 'Part sizes to 0.01 cm, not 0.1 cm',
  in: 'Part sizes to 1/32 in, not 1/16 in',
};

export function MeasurementSettings() {
  const { defaultUnit, setDefaultUnit, finePrecision, setFinePrecision } = usePreferences();
  return (
    <ListGroup>
      <View>
        <ListRow icon="resize-outline" title="Default unit" subtitle="Used on all your devices" />
        <SegmentedControl
          label="Default unit"
          options={UNIT_OPTIONS}
          value={defaultUnit}
          onChange={setDefaultUnit}
          style={styles.units}
        />
      </View>
      <SwitchRow
        icon="locate-outline"
        tone="violet"
        title="Fine precision"
        subtitle={FINE_PRECISION_HINTS[defaultUnit]}
        value={finePrecision}
        onChange={setFinePrecision}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  units: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
