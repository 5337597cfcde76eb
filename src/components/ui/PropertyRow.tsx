import { StyleSheet, View } from 'react-native';

import { spacing } from '@core/theme';

import { Text } from './Text';

/** A label and its value, for a padded `ListGroup`. A long value moves under its label. */
export function PropertyRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text variant="bodyStrong" numeric style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  value: { flexShrink: 1 },
});
