import { PlaneGeometry, ShaderMaterial, Vector3, type ShaderMaterialParameters } from 'three';

import { getLightDirection, LIGHTING, parseColor } from '../drawing';
import { sceneColors } from '../theme';
import { SHADOW_FRAGMENT_SHADER, SHADOW_REACH_MM, SHADOW_VERTEX_SHADER } from './shadowShader';
import { SOLID_FRAGMENT_SHADER, SOLID_VERTEX_SHADER } from './solidShader';

const OPAQUE = { face: 1, edge: 1 };
const TRANSLUCENT = { face: 0.08, edge: 0.4 };

/** The materials and geometry that all items of one scene share. An edit never adds to them. */
export class SharedResources {
  private readonly uniforms = {
    lightDirection: { value: new Vector3() },
    pixelRatio: { value: 1 },
    ambient: { value: LIGHTING.ambient },
    hemisphere: { value: LIGHTING.hemisphere },
    directional: { value: LIGHTING.directional },
    cavityShade: { value: LIGHTING.cavityShade },

    edgeShade: { value: LIGHTING.edgeShade },
    darkContrast: { value: LIGHTING.darkContrast },
  };

  readonly solidMaterial = this.createSolidMaterial(OPAQUE, {});
  readonly ghostMaterial = this.createSolidMaterial(TRANSLUCENT, {
    transparent: true,
    depthWrite: false,
  });
  /** The room is drawn first and leaves no depth, so it cannot hide furniture. */
  readonly roomMaterial = this.createSolidMaterial(OPAQUE, { depthWrite: false });

  readonly shadowGeometry = new PlaneGeometry().rotateX(-Math.PI / 2);
  readonly shadowMaterial = new ShaderMaterial({
    vertexShader: SHADOW_VERTEX_SHADER,
    fragmentShader: SHADOW_FRAGMENT_SHADER,
    uniforms: {
      shadowColor: { value: new Vector3(...parseColor(sceneColors.shadow)) },
      reachMm: { value: SHADOW_REACH_MM },
    },
    transparent: true,
    depthWrite: false,
  });

  updateUniforms(azimuthDeg: number, pixelRatio: number): void {
    this.uniforms.lightDirection.value.copy(getLightDirection(azimuthDeg));
    this.uniforms.pixelRatio.value = pixelRatio;
  }

  dispose(): void {
    this.solidMaterial.dispose();
    this.ghostMaterial.dispose();
    this.roomMaterial.dispose();
    this.shadowMaterial.dispose();
    this.shadowGeometry.dispose();
  }

  private createSolidMaterial(
    opacity: { face: number; edge: number },
    parameters: ShaderMaterialParameters,
  ): ShaderMaterial {
    return new ShaderMaterial({
      ...parameters,
      vertexShader: SOLID_VERTEX_SHADER,
      fragmentShader: SOLID_FRAGMENT_SHADER,
      uniforms: {
        ...this.uniforms,
        faceOpacity: { value: opacity.face },
        edgeOpacity: { value: opacity.edge },
      },
    });
  }
}
