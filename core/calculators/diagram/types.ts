import type { LengthPrecision } from '../../units';

/** Millimetres, with x to the right and y up. */
export type DiagramPoint = readonly [x: number, y: number];

/** `face` is a panel seen flat, `edge` one seen edge-on, and `opening` the space inside a carcass. */
export type PolygonStyle = 'face' | 'edge' | 'opening' | 'metal' | 'highlight';
export type LineStyle = 'tick' | 'guide' | 'cursor';

export type Shape =
  | { kind: 'polygon'; points: DiagramPoint[]; style: PolygonStyle }
  | { kind: 'line'; from: DiagramPoint; to: DiagramPoint; style: LineStyle }
  | { kind: 'hole'; center: DiagramPoint; diameterMm: number }
  | { kind: 'text'; baseline: DiagramPoint; text: string };

export interface Dimension {
  /** The side of the shapes that the line is drawn on. An `inline` one joins the two points. */
  side: 'left' | 'right' | 'top' | 'bottom' | 'inline';
  from: DiagramPoint;
  to: DiagramPoint;
  /** Replaces the distance between `from` and `to` along `side`. */
  label?: string;
}

export interface Diagram {
  /** Says what the view shows, such as "Inside face of the door". */
  caption: string;
  /** In painting order. The polygons set the diagram's extent. */
  shapes: Shape[];
  /** Most important first: a dimension whose label has no free position is omitted. */
  dimensions: Dimension[];
  precision: LengthPrecision;
}
