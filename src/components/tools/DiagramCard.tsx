import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { Card, Notice, Text } from '@/components/ui';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { drawDiagram, layOutDiagram, type Diagram } from '@core/calculators';
import { clampNumber } from '@core/geometry';
import { spacing } from '@core/theme';
import type { Unit } from '@core/types';

const INITIAL_WIDTH = 320;
const HEIGHT = { min: 200, max: 380, windowShare: 0.31 };
const MIN_CAPTION_WIDTH = 100;
const OUTDATED_OPACITY = 0.3;

interface DiagramCardProps {
  diagram: Diagram;
  unit: Unit;
  /** Fades the diagram and is shown over it. */
  errorMessage?: string;
  /** A control beside the caption. */
  children?: ReactNode;
}

export function DiagramCard({ diagram, unit, errorMessage, children }: DiagramCardProps) {
  const { height: windowHeight, fontScale } = useWindowLayout();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const height = Math.round(clampNumber(windowHeight * HEIGHT.windowShare, HEIGHT.min, HEIGHT.max));
  const layout = layOutDiagram(diagram, { width, height }, unit);
  const labels = layout.lines.map(({ label }) => label).join(', ');
  // A caption can state a result, such as "Square".
  const caption = errorMessage ? 'No result yet' : diagram.caption;

  return (
    <Card style={styles.card}>
      <View
        style={[styles.frame, { minHeight: height }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        <View
          accessible
          role="img"
          aria-label={`Diagram. ${caption}. ${labels}`}
          style={[styles.picture, errorMessage !== undefined && styles.outdated]}
        >
          <SvgXml xml={drawDiagram(diagram.shapes, layout)} width="100%" height={height} />
        </View>
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      </View>
      <View style={styles.footer}>
        <Text
          aria-hidden
          variant="caption"
          color="textMuted"
          align={children ? 'left' : 'center'}
          style={[styles.caption, { minWidth: MIN_CAPTION_WIDTH * fontScale }]}
        >
          {caption}
        </Text>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md },
  frame: { justifyContent: 'center' },
  picture: { ...StyleSheet.absoluteFill },
  outdated: { opacity: OUTDATED_OPACITY },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  caption: { flex: 1, paddingHorizontal: spacing.xs },
});
