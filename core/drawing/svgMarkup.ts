import type { ScreenPoint } from './screenGeometry';

type Attributes = Record<string, string | number>;

/** Nothing is escaped: drawings hold numbers and theme colours, and never a user's text. */
export function createElement(name: string, attributes: Attributes, content = ''): string {
  let attributeText = '';
  for (const key in attributes) {
    const value = attributes[key];
    attributeText += ` ${key}="${typeof value === 'number' ? roundNumber(value) : value}"`;
  }
  return content ? `<${name}${attributeText}>${content}</${name}>` : `<${name}${attributeText}/>`;
}

function roundNumber(value: number): number {
  return Math.round(value * 1000) / 1000;
}

export function formatPoint({ x, y }: ScreenPoint): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function formatLine(start: ScreenPoint, end: ScreenPoint): string {
  return `M${formatPoint(start)}L${formatPoint(end)}`;
}

export function formatPolygon(points: readonly ScreenPoint[]): string {
  return `M${points.map(formatPoint).join('L')}Z`;
}
