import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { CutList } from '@core/cutList';
import { describeCutStep, getFinishedPanels, type CutStep } from '@core/sheetLayout';
import { spacing } from '@core/theme';

import { Legend } from '../Legend';
import { PanelRow } from '../PanelRow';
import { SheetPicture } from '../SheetPicture';
import { FenceCard } from './FenceCard';

/** One cut: its measurement, its place on the sheet and what it yields. */
export function CutStepView({ step, cutList }: { step: CutStep; cutList: CutList }) {
  const { unit } = useLengthDisplay();
  const { isLandscape, isDesktop } = useWindowLayout();
  const text = describeCutStep(step, unit);
  const finishedPanels = getFinishedPanels(step);

  const sheetCard = (
    <Card style={styles.card}>
      <SheetPicture sheet={step.sheet} highlightedCutIndex={step.cutIndex} />
      <Legend
        labels={step.cut.kind === 'trim' ? ['This cut'] : ['This cut', 'Against the fence']}
      />
    </Card>
  );
  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <FenceCard text={text} unit={unit} />
        {!isLandscape && sheetCard}
        <Card style={styles.card}>
          <Text role="heading" variant="caption" color="textMuted">
            This cut gives you
          </Text>
          {finishedPanels.length === 0 && <Text variant="bodyStrong">{text.result}</Text>}
          {finishedPanels.map((panel) => (
            <PanelRow key={panel.placementIndex} panel={panel} cutList={cutList} />
          ))}
        </Card>
      </View>
      {isLandscape && (
        <View style={isDesktop ? styles.wideColumn : styles.column}>{sheetCard}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: spacing.md },
  wideColumn: { flex: 2 },
  card: { gap: spacing.sm },
});
