const VARYINGS = /* glsl */ `
  varying vec3 vColor;
  varying float vBrightness;
  varying vec3 vPoint;
  varying vec3 vHalfSize;
  varying vec3 vFaceNormal;
  varying vec3 vCavityPoint;
  varying vec3 vCavityHalfSize;
  varying float vCavityStrength;
  varying float vGrainSeed;
  varying float vEdgeStrength;
`;

/**
 * Draws instances of a unit box or cylinder whose length runs along y. Grain and edge lines are
 * computed per pixel: they need no texture and no second pass, they are smooth without MSAA, and
 * they cannot z-fight in a 16-bit depth buffer. Colours are sRGB throughout.
 */
export const SOLID_VERTEX_SHADER = /* glsl */ `
  uniform vec3 lightDirection;
  uniform float ambient;
  uniform float hemisphere;
  uniform float directional;

  attribute vec3 center;
  attribute vec3 size;
  attribute float rotationY;
  attribute float lengthAxis;
  attribute vec3 baseColor;
  attribute float grainSeed;
  attribute float edgeStrength;
  attribute vec3 cavityCenter;
  attribute vec3 cavitySize;
  attribute float cavityStrength;

  ${VARYINGS}

  // Cyclic swizzles, which keep the winding, between the unit shape's y and lengthAxis.
  vec3 convertToItemAxes(vec3 v) {
    return lengthAxis < 0.5 ? v.yzx : lengthAxis < 1.5 ? v : v.zxy;
  }

  vec3 convertToShapeAxes(vec3 v) {
    return lengthAxis < 0.5 ? v.zxy : lengthAxis < 1.5 ? v : v.yzx;
  }

  vec3 rotateAboutY(vec3 v) {
    float sine = sin(rotationY);
    float cosine = cos(rotationY);
    return vec3(v.x * cosine + v.z * sine, v.y, v.z * cosine - v.x * sine);
  }

  void main() {
    vec3 itemPoint = center + rotateAboutY(convertToItemAxes(position) * size);
    vec3 itemNormal = rotateAboutY(convertToItemAxes(normal));
    vec3 sceneNormal = mat3(modelMatrix) * itemNormal;
    float incidence = max(dot(sceneNormal, lightDirection), 0.0);

    vColor = baseColor;
    vBrightness = ambient + hemisphere * sceneNormal.y + directional * incidence;
    vHalfSize = convertToShapeAxes(size) / 2.0;
    vPoint = position * vHalfSize * 2.0;
    vFaceNormal = abs(normal);
    vCavityPoint = itemPoint + itemNormal * 8.0 - cavityCenter;
    vCavityHalfSize = cavitySize / 2.0;
    vCavityStrength = itemNormal.z < -0.5 ? 0.0 : cavityStrength;
    vGrainSeed = grainSeed;
    vEdgeStrength = edgeStrength;
    gl_Position = projectionMatrix * viewMatrix * modelMatrix * vec4(itemPoint, 1.0);
  }
`;

export const SOLID_FRAGMENT_SHADER = /* glsl */ `
  uniform float darkContrast;
  uniform float edgeShade;
  uniform float edgeOpacity;
  uniform float faceOpacity;
  uniform float pixelRatio;
  uniform float cavityShade;

  ${VARYINGS}

  const float EDGE_WIDTH_POINTS = 0.45;
  // Dark grain is also warmer.
  const vec3 GRAIN_TINT = vec3(0.85, 1.0, 1.2);

  float getHash(vec2 cell) {
    vec2 mixed = fract(cell * vec2(0.3183, 0.3679) + 0.17) * 37.0;
    return fract(mixed.x * mixed.y * (mixed.x + mixed.y));
  }

  // Value noise from -0.5 to 0.5. It fades out where its cells get narrower than a pixel.
  float getNoise(vec2 pointMm, vec2 cellMm, float pixelMm) {
    vec2 cell = floor(pointMm / cellMm);
    vec2 blend = smoothstep(0.0, 1.0, pointMm / cellMm - cell);
    float lower = mix(getHash(cell), getHash(cell + vec2(1.0, 0.0)), blend.x);
    float upper = mix(getHash(cell + vec2(0.0, 1.0)), getHash(cell + 1.0), blend.x);
    return (mix(lower, upper, blend.y) - 0.5) * (1.0 - smoothstep(0.4, 1.2, pixelMm / cellMm.x));
  }

  // pointMm.x runs across the grain and pointMm.y along it.
  float getGrain(vec2 pointMm, float pixelMm) {
    float figure = getNoise(pointMm, vec2(70.0, 640.0), pixelMm);
    pointMm.x += figure * 16.0;
    float streaks = getNoise(pointMm, vec2(9.0, 900.0), pixelMm);
    float pores = getNoise(pointMm, vec2(2.2, 110.0), pixelMm);
    return figure * 0.07 + streaks * 0.11 + pores * 0.08;
  }

  float getCavityBrightness() {
    vec3 inside = step(abs(vCavityPoint), vCavityHalfSize);
    float depth = 0.5 - 0.5 * vCavityPoint.z / max(vCavityHalfSize.z, 1.0);
    return 1.0 - inside.x * inside.y * inside.z * depth * cavityShade * vCavityStrength;
  }

  float getEdgeCoverage() {
    vec3 pixelMm = max(fwidth(vPoint), 1e-4);
    vec3 distancesPx = (vHalfSize - abs(vPoint)) / pixelMm + vFaceNormal * 1e6;
    float distancePx = min(distancesPx.x, min(distancesPx.y, distancesPx.z));
    return clamp(EDGE_WIDTH_POINTS * pixelRatio + 0.3 - distancePx, 0.0, 1.0);
  }

  vec3 shadeColor(vec3 color, float brightness) {
    float lightness = (color.r + color.g + color.b) / 3.0;
    return color * pow(max(brightness, 0.01), 1.0 + darkContrast * (1.0 - lightness));
  }

  void main() {
    float edge = getEdgeCoverage() * vEdgeStrength;
    vec3 color = shadeColor(vColor, vBrightness * getCavityBrightness() * (1.0 - edge * edgeShade));

    float acrossMm = vPoint.x + vPoint.z;
    float pixelMm = fwidth(acrossMm);
    if (vGrainSeed > 0.5) {
      vec2 grainPoint = vec2(acrossMm, vPoint.y) + vGrainSeed * vec2(173.0, 311.0);
      color *= 1.0 + GRAIN_TINT * getGrain(grainPoint, pixelMm);
    }
    gl_FragColor = vec4(color, mix(faceOpacity, edgeOpacity, edge));
  }
`;
