import { StyleSheet } from 'react-native';

import { Card, Icon, ListRow, Touchable } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { describeBoard } from '@core/cutList';
import {
  describeSheetNumber,
  formatSheetSize,
  hasFewestSheets,
  type RunSheet,
} from '@core/sheetLayout';
import { spacing } from '@core/theme';

import { SheetPicture } from './SheetPicture';

export type RunStatus = 'searching' | 'current' | 'outOfDate';

interface SheetCardProps {
  sheet: RunSheet;
  status: RunStatus;
  showsSheetSize: boolean;
  onPress: () => void;
}

export function SheetCard({ sheet, status, showsSheetSize, onPress }: SheetCardProps) {
  const { boardLayout } = sheet;
  const { unit } = useLengthDisplay();
  const title = describeBoard(boardLayout.board, unit);
  const subtitleParts = [describeSheetNumber(sheet)];
  if (showsSheetSize) subtitleParts.push(formatSheetSize(boardLayout, unit));
  if (status === 'outOfDate') subtitleParts.push('Out of date');
  else if (hasFewestSheets(boardLayout)) subtitleParts.push('Fewest possible');

  return (
    <Touchable
      aria-label={[title, ...subtitleParts].join(', ')}
      aria-busy={status === 'searching'}
      accessibilityHint="Opens the sheet full screen"
      feedback="fade"
      disabled={status === 'outOfDate'}
      onPress={status === 'current' ? onPress : undefined}
    >
      <Card style={styles.card}>
        <ListRow
          flush
          title={title}
          subtitle={subtitleParts.join(' · ')}
          trailing={status === 'current' && <Icon name="expand-outline" color="textSecondary" />}
        />
        <SheetPicture sheet={sheet} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
});
