import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@core/theme';

interface ListGroupProps {
  /** Pads each child. For fields, which have no padding of their own as `ListRow` has. */
  padded?: boolean;
  children: ReactNode;
}

/** A card whose children are separated by dividers. */
export function ListGroup({ padded = false, children }: ListGroupProps) {
  return (
    <View style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={[index > 0 && styles.divided, padded && styles.padded]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.card },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
