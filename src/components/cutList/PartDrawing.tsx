import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import {
  CUT_PRECISION,
  describeEdges,
  getBandedEdgeKeys,
  getEdgeName,
  getEdgeStrip,
} from '@core/cutList';
import type { ScreenPoint } from '@core/drawing';
import { colors, SVG_FONT_FAMILY, typography } from '@core/theme';
import { EDGE_KEYS, type DrawingRect, type Part, type Unit } from '@core/types';
import { formatLengthValue, formatSize } from '@core/units';

import { DRAWING_INSETS, getGrooveRect, getPanelRect } from './partDrawingLayout';

const INITIAL_WIDTH = 320;
const BAND_WIDTH = 5;
const LINE_WIDTH = 1.3;
const EDGE_LABEL_OFFSET = 15;
const DIMENSION_OFFSETS = { top: 40, right: 46 };
const DIMENSION_END_RADIUS = 2.8;
const PILL = { height: 24, padding: 9, characterWidth: 7.4 };
const GRAIN_ARROW_PATH = 'M-20 0H20M-14 -5L-20 0L-14 5M14 -5L20 0L14 5';

function getCenter({ x, y, width, height }: DrawingRect): ScreenPoint {
  return { x: x + width / 2, y: y + height / 2 };
}

function Label({ x, y, text, color }: ScreenPoint & { text: string; color: string }) {
  return (
    <SvgText
      x={x}
      y={y}
      fill={color}
      fontFamily={SVG_FONT_FAMILY}
      fontSize={typography.caption.fontSize}
      fontWeight="bold"
      textAnchor="middle"
      alignmentBaseline="central"
    >
      {text}
    </SvgText>
  );
}

/** Runs from the origin to x = `span`, before `transform`. */
function Dimension({ span, text, transform }: { span: number; text: string; transform: string }) {
  const pillWidth = text.length * PILL.characterWidth + 2 * PILL.padding;
  return (
    <G transform={transform}>
      <Path d={`M0 0H${span}`} stroke={colors.accent} strokeWidth={LINE_WIDTH} />
      <Circle cx={0} r={DIMENSION_END_RADIUS} fill={colors.accent} />
      <Circle cx={span} r={DIMENSION_END_RADIUS} fill={colors.accent} />
      <Rect
        x={(span - pillWidth) / 2}
        y={-PILL.height / 2}
        width={pillWidth}
        height={PILL.height}
        rx={PILL.height / 2}
        fill={colors.card}
        stroke={colors.heroEnd}
      />
      <Label x={span / 2} y={0} text={text} color={colors.accentText} />
    </G>
  );
}

/** The part lying flat, with its finished size, bands, grooves and grain. */
export function PartDrawing({ part, unit }: { part: Part; unit: Unit }) {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const panel = getPanelRect(part, width);
  const center = getCenter(panel);
  const size = formatSize([part.lengthMm, part.widthMm], unit, CUT_PRECISION);

  return (
    <View
      accessible
      role="img"
      aria-label={`Drawing of the part. ${size}. ${describeEdges(part.edges)}.`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <Svg width="100%" height={panel.y + panel.height + DRAWING_INSETS.bottom}>
        <Rect {...panel} fill={colors.panelFill} stroke={colors.panelStroke} />
        {part.grooves.map((groove) => (
          <Rect
            key={`${groove.edge}:${groove.offsetMm}`}
            {...getGrooveRect(panel, part, groove)}
            fill={colors.panelStroke}
          />
        ))}
        {getBandedEdgeKeys(part.edges).map((edgeKey) => (
          <Rect
            key={edgeKey}
            {...getEdgeStrip(panel, edgeKey, 0, BAND_WIDTH)}
            fill={colors.accent}
            stroke={colors.accent}
          />
        ))}
        {EDGE_KEYS.map((edgeKey) => (
          <Label
            key={edgeKey}
            {...getCenter(getEdgeStrip(panel, edgeKey, -EDGE_LABEL_OFFSET, 0))}
            text={getEdgeName(edgeKey)}
            color={part.edges[edgeKey] ? colors.accentText : colors.textMuted}
          />
        ))}
        {part.grainLocked && (
          <Path
            d={GRAIN_ARROW_PATH}
            transform={`translate(${center.x} ${center.y})`}
            fill="none"
            stroke={colors.panelStroke}
            strokeWidth={2 * LINE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        <Dimension
          span={panel.width}
          text={formatLengthValue(part.lengthMm, unit, CUT_PRECISION)}
          transform={`translate(${panel.x} ${panel.y - DIMENSION_OFFSETS.top})`}
        />
        <Dimension
          span={panel.height}
          text={formatLengthValue(part.widthMm, unit, CUT_PRECISION)}
          transform={`translate(${panel.x + panel.width + DIMENSION_OFFSETS.right} ${panel.y + panel.height}) rotate(-90)`}
        />
      </Svg>
    </View>
  );
}
