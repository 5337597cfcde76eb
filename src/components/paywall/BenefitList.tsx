import { StyleSheet, View } from 'react-native';

import { IconTile, Text, type IconName } from '@/components/ui';
import { planTemplates } from '@core/catalog';
import { spacing, type Tone } from '@core/theme';

const BENEFITS: { icon: IconName; tone: Tone; text: string }[] = [
  { icon: 'grid', tone: 'accent', text: `All ${planTemplates.length} plans, with unlimited edits` },
  { icon: 'cut', tone: 'success', text: 'Unlimited sheet layouts' },
  { icon: 'cube', tone: 'warning', text: 'Save whole rooms and import projects' },
  { icon: 'construct', tone: 'violet', text: 'Hinge, handle and drawer tools' },
];

export function BenefitList() {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, tone, text }) => (
        <View key={icon} style={styles.row}>
          <IconTile icon={icon} tone={tone} size={spacing.xxl} />
          <Text variant="label" style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
