import { getDotProduct, interpolateNumber, rotateAboutY } from '../geometry';
import type { Bounds, Vec3 } from '../types';

/** sRGB components from 0 to 1. */
export type Rgb = readonly [red: number, green: number, blue: number];

/**
 * A hemisphere light and a directional light, shared by the shader and the drawings. They scale
 * sRGB values and sum to 1 on a front in the three-quarter view, so a front shows its swatch colour.
 */
export const LIGHTING = {
  ambient: 0.87,
  /** Added on faces that look up and subtracted on faces that look down. */
  hemisphere: 0.03,
  directional: 0.19,
  /** The share of light that is lost at the rear of a carcass. */
  cavityShade: 0.15,
  /** The share of light that is lost on an edge line. */
  edgeShade: 0.29,
  /** How much more black loses to shade than white, so that dark finishes keep their shape. */
  darkContrast: 1.1,
} as const;

const LIGHT_DIRECTION_FROM_CAMERA: Vec3 = { x: -0.33, y: 0.66, z: 0.6 };

/** The light turns with the camera, so that no side of a design is dark. */
export function getLightDirection(azimuthDeg: number): Vec3 {
  return rotateAboutY(LIGHT_DIRECTION_FROM_CAMERA, azimuthDeg);
}

export function getBrightness(normal: Vec3, lightDirection: Vec3): number {
  const incidence = Math.max(getDotProduct(normal, lightDirection), 0);
  return LIGHTING.ambient + LIGHTING.hemisphere * normal.y + LIGHTING.directional * incidence;
}

/** The share of light that reaches `point`: 1 outside `cavity`, and less toward its rear. */
export function getCavityBrightness({ x, y, z }: Vec3, { position, size }: Bounds): number {
  const depthMm = position.z + size.z - z;
  const isInside =
    depthMm > 0 &&
    x > position.x &&
    x < position.x + size.x &&
    y > position.y &&
    y < position.y + size.y;
  return isInside ? 1 - LIGHTING.cavityShade * Math.min(depthMm / size.z, 1) : 1;
}

/** `hexColor` has the form #RRGGBB. */
export function parseColor(hexColor: string): Rgb {
  const value = parseInt(hexColor.slice(1), 16);
  return [(value >> 16) / 255, ((value >> 8) & 255) / 255, (value & 255) / 255];
}

/** `color` under `brightness`, as #RRGGBB. The solid shader's `shadeColor` does the same. */
export function formatShadedColor(color: Rgb, brightness: number): string {
  const lightness = (color[0] + color[1] + color[2]) / 3;
  const factor = brightness ** (1 + LIGHTING.darkContrast * (1 - lightness));
  const formatComponent = (component: number) =>
    Math.min(Math.round(component * factor * 255), 255)
      .toString(16)
      .padStart(2, '0');
  return `#${color.map(formatComponent).join('')}`;
}

export function mixColors(from: Rgb, to: Rgb, fraction: number): Rgb {
  return [
    interpolateNumber(from[0], to[0], fraction),
    interpolateNumber(from[1], to[1], fraction),
    interpolateNumber(from[2], to[2], fraction),
  ];
}
