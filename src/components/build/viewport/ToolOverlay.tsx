import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { LIMITED_FONT_SCALE, Text } from '@/components/ui';
import { useSceneProjection } from '@/components/viewport';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import {
  areRectsOverlapping,
  createLabelRect,
  interpolatePoint,
  projectPoint,
  type ScreenPoint,
} from '@core/drawing';
import { getGuides, getHeldPoint, type ToolState } from '@core/sceneEditor';
import { colors, radii, sizes, spacing } from '@core/theme';
import { formatLengthValue } from '@core/units';

import { HoldRing } from './HoldRing';

const HALO_RADIUS = 19;
const DOT_RADIUS = 6;
const LABEL_FRAME_SIZE = 120;
/** A label lies this far under its line, so that it hides neither a short line nor the marker. */
const LABEL_OFFSET = 22;

function PointMarker({ x, y, testID, isHeld }: ScreenPoint & { testID: string; isHeld?: boolean }) {
  return (
    <G testID={testID} strokeWidth={sizes.optionBorder}>
      {isHeld && (
        <Circle
          cx={x}
          cy={y}
          r={HALO_RADIUS}
          fill={colors.accent}
          fillOpacity={0.2}
          stroke={colors.accent}
        />
      )}
      <Circle cx={x} cy={y} r={DOT_RADIUS} fill={colors.accent} stroke={colors.card} />
    </G>
  );
}

interface Label extends ScreenPoint {
  text: string;
}

/** Moves each label down until it covers no earlier one. */
function separateLabels(labels: readonly Label[]): Label[] {
  const getRect = (label: Label) => createLabelRect(label.text, label);
  const placedLabels: Label[] = [];
  for (const label of labels) {
    const movedLabel = { ...label };
    while (placedLabels.some((other) => areRectsOverlapping(getRect(other), getRect(movedLabel)))) {
      movedLabel.y += spacing.sm;
    }
    placedLabels.push(movedLabel);
  }
  return placedLabels;
}

function DistanceLabel({ x, y, text }: Label) {
  return (
    <View style={[styles.labelFrame, { left: x, top: y + LABEL_OFFSET }]}>
      <View style={styles.label}>
        <Text variant="label" color="accentText" maxFontSizeMultiplier={LIMITED_FONT_SCALE} numeric>
          {text}
        </Text>
      </View>
    </View>
  );
}

/** The progress ring, the held point, and the guides and distances of a move or a piece. */
export function ToolOverlay({ state }: { state: ToolState }) {
  const projection = useSceneProjection();
  const { unit } = useLengthDisplay();
  const { pointer, firstPoint } = state;
  const heldPoint = getHeldPoint(pointer);
  const lines = getGuides(state).map(({ from, to, lengthMm }) => ({
    from: projectPoint(projection, from),
    to: projectPoint(projection, to),
    lengthMm,
  }));
  const labels = lines.flatMap(({ from, to, lengthMm }) =>
    lengthMm === null
      ? []
      : [{ ...interpolatePoint(from, to, 0.5), text: formatLengthValue(lengthMm, unit) }],
  );

  return (
    <View style={styles.overlay}>
      <Svg width="100%" height="100%">
        {lines.map(({ from, to, lengthMm }, index) => (
          <Line
            key={index}
            x1={from.x}
            y1={from.y}
            x2={to.x}
            y2={to.y}
            stroke={colors.accent}
            strokeWidth={sizes.fieldBorder}
            strokeDasharray={lengthMm === null ? spacing.xs : undefined}
          />
        ))}
        {firstPoint && (
          <PointMarker testID="piece-point" {...projectPoint(projection, firstPoint)} />
        )}
        {heldPoint && (
          <PointMarker testID="held-point" isHeld {...projectPoint(projection, heldPoint)} />
        )}
        {pointer.phase === 'pressing' && <HoldRing {...pointer.finger} />}
      </Svg>
      {separateLabels(labels).map((label, index) => (
        <DistanceLabel key={index} {...label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  labelFrame: {
    position: 'absolute',
    width: LABEL_FRAME_SIZE,
    height: LABEL_FRAME_SIZE,
    margin: -LABEL_FRAME_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: {
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colors.heroEnd,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
});
