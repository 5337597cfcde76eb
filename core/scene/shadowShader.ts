/** How far a contact shadow reaches past its item's footprint. */
export const SHADOW_REACH_MM = 200;

/** Draws a unit square that the mesh's scale stretches over the footprint and the reach. */
export const SHADOW_VERTEX_SHADER = /* glsl */ `
  varying vec2 vPoint;
  varying vec2 vHalfSize;

  void main() {
    vec2 size = vec2(length(modelMatrix[0].xyz), length(modelMatrix[2].xyz));
    vPoint = position.xz * size;
    vHalfSize = size / 2.0;
    gl_Position = projectionMatrix * viewMatrix * modelMatrix * vec4(position, 1.0);
  }
`;

export const SHADOW_FRAGMENT_SHADER = /* glsl */ `
  uniform vec3 shadowColor;
  uniform float reachMm;
  varying vec2 vPoint;
  varying vec2 vHalfSize;

  const float OPACITY = 0.3;
  const float INSET_MM = 90.0;

  void main() {
    vec2 halfCore = vHalfSize - reachMm - INSET_MM;
    float distanceMm = length(max(abs(vPoint) - halfCore, 0.0));
    float nearness = 1.0 - smoothstep(0.0, reachMm + INSET_MM, distanceMm);
    gl_FragColor = vec4(shadowColor, OPACITY * nearness * nearness);
  }
`;
