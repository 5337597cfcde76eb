import type { DiagramLayout } from './layOutDiagram';
import type { LineStyle, PolygonStyle, Shape } from './types';
import { createElement, drawDimensionLines, formatLine, formatPolygon } from '../../drawing';
import { colors, finishes, sceneColors, SVG_FONT_FAMILY, typography } from '../../theme';

const POLYGON_STYLES: Record<PolygonStyle, { fill: string; stroke: string }> = {
  face: { fill: colors.panelFill, stroke: colors.panelStroke },
  edge: { fill: finishes.oak.color, stroke: colors.panelStroke },
  opening: { fill: colors.inset, stroke: 'none' },
  metal: { fill: sceneColors.hangingRail, stroke: colors.fieldBorder },
  highlight: { fill: colors.accentTint, stroke: colors.heroEnd },
};

const LINE_STYLES: Record<LineStyle, Record<string, string | number>> = {
  tick: { stroke: colors.textSecondary },
  guide: { stroke: colors.accent, 'stroke-dasharray': '3 3', 'stroke-opacity': 0.55 },
  cursor: { stroke: colors.accent, 'stroke-width': 2 },
};

const MIN_HOLE_RADIUS = 1.3;
/** A smaller hole is drawn as a dot. */
const MIN_OPEN_HOLE_RADIUS = 3;

function drawShape(shape: Shape, { projectPoint, pointsPerMm }: DiagramLayout): string {
  switch (shape.kind) {
    case 'polygon':
      return createElement('path', {
        d: formatPolygon(shape.points.map(projectPoint)),
        'stroke-linejoin': 'round',
        ...POLYGON_STYLES[shape.style],
      });
    case 'line':
      return createElement('path', {
        d: formatLine(projectPoint(shape.from), projectPoint(shape.to)),
        ...LINE_STYLES[shape.style],
      });
    case 'hole': {
      const { x, y } = projectPoint(shape.center);
      const radius = Math.max(MIN_HOLE_RADIUS, (shape.diameterMm / 2) * pointsPerMm);
      const fill = radius < MIN_OPEN_HOLE_RADIUS ? colors.text : colors.card;
      return createElement('circle', { cx: x, cy: y, r: radius, fill, stroke: colors.text });
    }
    case 'text': {
      const attributes = {
        ...projectPoint(shape.baseline),
        fill: colors.text,
        'font-family': SVG_FONT_FAMILY,
        'font-size': typography.micro.fontSize,
        'font-weight': 'bold',
        'text-anchor': 'middle',
      };
      return createElement('text', attributes, shape.text);
    }
  }
}

/** An `<svg>` whose units are screen points. */
export function drawDiagram(shapes: readonly Shape[], layout: DiagramLayout): string {
  // Chained dimensions share their leaders, which are translucent and must be drawn once.
  const leaderPaths = new Set(
    layout.lines.flatMap(({ startAnchor, start, endAnchor, end }) => [
      formatLine(startAnchor, start),
      formatLine(endAnchor, end),
    ]),
  );
  const elements = [
    ...shapes.map((shape) => drawShape(shape, layout)),
    ...[...leaderPaths].map((d) => createElement('path', { d, ...LINE_STYLES.guide })),
    drawDimensionLines(layout.lines),
  ];
  return createElement('svg', {}, elements.join(''));
}
