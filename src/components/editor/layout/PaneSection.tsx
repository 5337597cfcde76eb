import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui';
import { spacing } from '@core/theme';

interface PaneSectionProps {
  title: string;
  detail?: string;
  children: ReactNode;
}

export function PaneSection({ title, detail, children }: PaneSectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <SectionHeader title={title} detail={detail} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingBottom: spacing.md },
  // Cancels the padding that a SectionHeader has above a card.
  header: { marginHorizontal: -spacing.xs, marginTop: -spacing.xs },
});
