import { Group, Mesh } from 'three';

import {
  createSolids,
  encloseBoxes,
  getSceneCorners,
  hasContactShadow,
  type Solid,
} from '../drawing';
import { convertToRadians, getCenter } from '../geometry';
import type { Bounds, DesignItem, Vec3 } from '../types';
import { areFieldsIdentical } from './areFieldsIdentical';
import { createItemInstances, type ItemAppearance, type ItemInstance } from './itemInstances';
import { SHADOW_REACH_MM } from './shadowShader';
import type { SharedResources } from './SharedResources';
import { SolidBatch } from './SolidBatch';

/** One item in the scene graph, in at most four draw calls: boxes, cylinders, shadow and ghosts. */
export class ItemObject {
  readonly group = new Group();
  /** The opaque instances, which are the ones that can be picked. */
  instances: readonly ItemInstance[] = [];
  /** Around all solids as they are posed, hidden ones included, in the item's coordinates. */
  bounds: Bounds;
  /** The corners of `bounds` in scene coordinates. */
  corners: Vec3[] = [];

  private solids: readonly Solid[] = [];
  private appearance: ItemAppearance | null = null;
  private readonly boxes: SolidBatch;
  private readonly cylinders: SolidBatch;
  private readonly ghosts: SolidBatch;
  private readonly shadow: Mesh;

  constructor(
    public item: DesignItem,
    resources: SharedResources,
  ) {
    this.bounds = item.model.overallBounds;
    this.boxes = new SolidBatch('box', resources.solidMaterial);
    this.cylinders = new SolidBatch('cylinder', resources.solidMaterial);
    this.ghosts = new SolidBatch('box', resources.ghostMaterial);
    this.shadow = new Mesh(resources.shadowGeometry, resources.shadowMaterial);
    this.shadow.matrixAutoUpdate = false;
    this.shadow.frustumCulled = false;
    this.group.matrixAutoUpdate = false;
    this.group.name = item.id;
    this.group.add(this.boxes.mesh, this.cylinders.mesh, this.shadow, this.ghosts.mesh);
  }

  /** Applies only what differs from the previous call, and returns whether anything did. */
  applyChanges(item: DesignItem, appearance: ItemAppearance): boolean {
    const isMoved =
      item.rotationY !== this.item.rotationY ||
      !areFieldsIdentical(item.position, this.item.position);
    const isRestyled = !this.appearance || !areFieldsIdentical(appearance, this.appearance);
    this.item = item;
    if (!isMoved && !isRestyled) return false;

    if (isRestyled) this.updateInstances(appearance);
    this.updateShadow(appearance);
    this.group.position.copy(item.position);
    this.group.rotation.y = convertToRadians(item.rotationY);
    this.group.updateMatrix();
    this.corners = getSceneCorners(this.bounds, item);
    return true;
  }

  dispose(): void {
    this.boxes.dispose();
    this.cylinders.dispose();
    this.ghosts.dispose();
  }

  private updateInstances(appearance: ItemAppearance): void {
    const { model, pose } = appearance;
    if (model !== this.appearance?.model) this.solids = createSolids(model);
    this.appearance = appearance;

    const allInstances = createItemInstances(this.solids, appearance);
    const instances = allInstances.filter(({ visibility }) => visibility === 'opaque');
    const boxes = instances.filter(({ solid }) => solid.shape === 'box');
    const cylinders = instances.filter(({ solid }) => solid.shape === 'cylinder');
    this.boxes.setInstances(boxes, {
      bounds: model.carcassBounds,
      strength: 1 - pose.explodeAmount,
    });
    this.cylinders.setInstances(cylinders);
    this.ghosts.setInstances(allInstances.filter(({ visibility }) => visibility === 'ghost'));
    this.instances = instances;
    this.bounds = encloseBoxes(allInstances.map(({ box }) => box));
  }

  /** The shadow lies on the floor, or under the lowest panel of an exploded item. */
  private updateShadow({ model, isGhost }: ItemAppearance): void {
    const { size } = model.overallBounds;
    const center = getCenter(model.overallBounds);
    const y = Math.min(-this.item.position.y, this.bounds.position.y);
    this.shadow.visible = hasContactShadow(this.item) && !isGhost;
    this.shadow.position.set(center.x, y, center.z);
    this.shadow.scale.set(size.x + 2 * SHADOW_REACH_MM, 1, size.z + 2 * SHADOW_REACH_MM);
    this.shadow.updateMatrix();
  }
}
