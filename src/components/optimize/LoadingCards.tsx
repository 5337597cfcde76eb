import { StyleSheet } from 'react-native';

import { ScrollContent, Skeleton, type ColumnWidth } from '@/components/ui';
import { sizes } from '@core/theme';

export function LoadingCards({ width }: { width?: ColumnWidth }) {
  return (
    <ScrollContent width={width}>
      <Skeleton style={styles.summary} />
      <Skeleton style={styles.card} />
      <Skeleton style={styles.card} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  summary: { height: sizes.heroTile },
  card: { height: 3 * sizes.heroTile },
});
