import { useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, LIMITED_FONT_SCALE, Text } from '@/components/ui';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useRunSettings } from '@/hooks/useRunSettings';
import { useValidateFields } from '@/hooks/useValidateFields';
import { formatCount, type CutList } from '@core/cutList';
import { estimateSheetCount } from '@core/sheetLayout';
import { spacing } from '@core/theme';

/** Computed after the frame that shows `cutList`, and empty until the first result. */
function useSheetEstimateText(cutList: CutList): string {
  const { settings } = useRunSettings();
  const deferredCutList = useDeferredValue<CutList | null>(cutList, null);
  return useMemo(() => {
    if (!deferredCutList) return '';
    const sheetCount = estimateSheetCount(deferredCutList, settings);
    return sheetCount === null ? 'No sheet estimate' : `About ${formatCount(sheetCount, 'sheet')}`;
  }, [deferredCutList, settings]);
}

/** The part count, an estimate of sheets, and the button that opens the cut list. */
export function CutListFooter({ projectId, cutList }: { projectId: string; cutList: CutList }) {
  const navigation = useRootNavigation();
  const validateFields = useValidateFields();
  const estimate = useSheetEstimateText(cutList);

  function openCutList() {
    if (validateFields()) navigation.navigate('CutList', { projectId });
  }

  return (
    <View style={styles.footer}>
      <View accessible style={styles.summary}>
        <Text variant="subheading" maxFontSizeMultiplier={LIMITED_FONT_SCALE} numeric>
          {formatCount(cutList.panelCount, 'part')}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {estimate}
        </Text>
      </View>
      <Button
        label="Cut list"
        trailingIcon="chevron-forward"
        onPress={openCutList}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flex: 1 },
  button: { minWidth: '48%' },
});
