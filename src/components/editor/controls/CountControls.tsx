import { StyleSheet, View } from 'react-native';

import { AllowanceRow } from '@/components/paywall/AllowanceRow';
import { colors, spacing } from '@core/theme';

import { ParamFields } from './ParamFields';
import { useEditedItem, type ItemIds } from './useEditedItem';

/** Steppers for the drawers, shelves and bays that the item's plan offers, above a divider. */
export function CountControls(itemIds: ItemIds) {
  const edited = useEditedItem(itemIds);
  if (!edited?.template?.params.some(({ kind }) => kind === 'count')) return null;
  return (
    <View style={styles.counts}>
      {!edited.isReadOnly && <AllowanceRow kind="paramEdit" />}
      <ParamFields {...itemIds} kind="count" />
    </View>
  );
}

const styles = StyleSheet.create({
  counts: {
    gap: spacing.sm,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
