import {
  BoxGeometry,
  CylinderGeometry,
  DynamicDrawUsage,
  InstancedBufferGeometry,
  InstancedInterleavedBuffer,
  InterleavedBufferAttribute,
  Mesh,
  type Material,
} from 'three';

import type { OrientedBox, Rgb, Solid } from '../drawing';
import { AXES, convertToRadians, getCenter, ORIGIN, sumValues } from '../geometry';
import type { Bounds } from '../types';

/** A solid as it is shown now. */
export interface SolidInstance {
  solid: Solid;
  box: OrientedBox;
  color: Rgb;
  /** Selects a grain pattern; 0 is no grain. */
  grainSeed: number;
}

/** The inside of a carcass, which is shaded by `strength`, from 0 to 1. */
interface Cavity {
  bounds: Bounds;
  strength: number;
}

/** The solid shader's per-instance attributes and their float counts, in buffer order. */
const ATTRIBUTE_SIZES = {
  center: 3,
  size: 3,
  rotationY: 1,
  lengthAxis: 1,
  baseColor: 3,
  grainSeed: 1,
  edgeStrength: 1,
  cavityCenter: 3,
  cavitySize: 3,
  cavityStrength: 1,
};
const STRIDE = sumValues(Object.values(ATTRIBUTE_SIZES));
const UNIT_SHAPES = { box: new BoxGeometry(), cylinder: new CylinderGeometry(0.5, 0.5, 1, 14) };
const NO_CAVITY: Cavity = { bounds: { position: ORIGIN, size: ORIGIN }, strength: 0 };

/** Solids of one shape and material, drawn in one call. */
export class SolidBatch {
  readonly mesh: Mesh<InstancedBufferGeometry>;
  private buffer: InstancedInterleavedBuffer | null = null;

  constructor(
    private readonly shape: Solid['shape'],
    material: Material,
  ) {
    this.mesh = new Mesh(new InstancedBufferGeometry(), material);
    this.mesh.visible = false;
    this.mesh.matrixAutoUpdate = false;
    // three would cull by the bounds of the unit shape.
    this.mesh.frustumCulled = false;
  }

  setInstances(instances: readonly SolidInstance[], cavity = NO_CAVITY): void {
    this.mesh.visible = instances.length > 0;
    if (instances.length === 0) return;

    const buffer = this.reserveBuffer(instances.length);
    const cavityCenter = getCenter(cavity.bounds);
    const cavitySize = cavity.bounds.size;
    const values: number[] = [];
    for (const { solid, box, color, grainSeed } of instances) {
      values.push(box.center.x, box.center.y, box.center.z);
      values.push(box.size.x, box.size.y, box.size.z);
      values.push(convertToRadians(box.rotationY), AXES.indexOf(solid.lengthAxis));
      values.push(color[0], color[1], color[2], grainSeed, this.shape === 'box' ? 1 : 0);
      values.push(cavityCenter.x, cavityCenter.y, cavityCenter.z);
      values.push(cavitySize.x, cavitySize.y, cavitySize.z, cavity.strength);
    }
    // No update range is set: expo-gl's bufferSubData ignores srcOffset and length.
    buffer.set(values, 0);
    buffer.needsUpdate = true;
    this.mesh.geometry.instanceCount = instances.length;
  }

  dispose(): void {
    this.mesh.geometry.dispose();
  }

  /** A GL buffer cannot grow, so a full one is freed and replaced by one of twice the capacity. */
  private reserveBuffer(instanceCount: number): InstancedInterleavedBuffer {
    if (this.buffer && this.buffer.count >= instanceCount) return this.buffer;
    const { geometry } = this.mesh;
    geometry.dispose();

    // The unit shape is cloned because disposing a geometry frees the buffers of its attributes.
    const unitShape = UNIT_SHAPES[this.shape];
    geometry.setIndex(unitShape.index?.clone() ?? null);
    geometry.setAttribute('position', unitShape.getAttribute('position').clone());
    geometry.setAttribute('normal', unitShape.getAttribute('normal').clone());

    const array = new Float32Array(2 * instanceCount * STRIDE);
    this.buffer = new InstancedInterleavedBuffer(array, STRIDE).setUsage(DynamicDrawUsage);
    let offset = 0;
    for (const [name, size] of Object.entries(ATTRIBUTE_SIZES)) {
      geometry.setAttribute(name, new InterleavedBufferAttribute(this.buffer, size, offset));
      offset += size;
    }
    return this.buffer;
  }
}
