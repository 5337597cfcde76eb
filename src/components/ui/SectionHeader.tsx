import { StyleSheet, View } from 'react-native';

import { spacing } from '@core/theme';

import { Text } from './Text';

export function SectionHeader({ title, detail }: { title: string; detail?: string }) {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="caption" color="textMuted" numeric>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flexShrink: 1 },
});
