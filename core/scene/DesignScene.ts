import { Camera, Scene } from 'three';

import { createRoomSolids, getFramedPoints, type Projection, type ScreenSize } from '../drawing';
import type { Design, DesignItem, Room, Vec3 } from '../types';
import type { ItemAppearance } from './itemInstances';
import { ItemObject } from './ItemObject';
import type { SceneSurface } from './sceneSurface';
import { SharedResources } from './SharedResources';
import { SolidBatch } from './SolidBatch';
import { updateCamera } from './updateCamera';
import type { ModelPose, SceneViewState } from './viewState';

function getTint(itemId: string, viewState: SceneViewState): ItemAppearance['tint'] {
  if (viewState.overlappingItemIds?.includes(itemId)) return 'overlap';
  return viewState.selectedItemIds?.includes(itemId) ? 'selection' : null;
}

function getAppearance(
  item: DesignItem,
  viewState: SceneViewState,
  pose: ModelPose,
): ItemAppearance {
  return {
    itemId: item.id,
    model: item.model,
    pose,
    tint: getTint(item.id, viewState),
    isGhost: viewState.ghostItemIds?.includes(item.id) ?? false,
    hiddenPanelIds: viewState.hiddenPanelIds,
    selectedPanelIds: viewState.selectedPanelIds,
    assemblyStepIndex: viewState.assemblyStepIndex ?? null,
  };
}

/** The three scene graph of a design, kept up to date by diff. */
export class DesignScene {
  private readonly scene = new Scene();
  private readonly camera = new Camera();
  private readonly resources = new SharedResources();
  private readonly roomBatch = new SolidBatch('box', this.resources.roomMaterial);
  private readonly objectsByItemId = new Map<string, ItemObject>();
  private room: Room | null = null;

  constructor() {
    this.scene.matrixAutoUpdate = false;
    this.scene.add(this.roomBatch.mesh);
  }

  /** The objects of the items that are not hidden. */
  getObjects(): ItemObject[] {
    return Array.from(this.objectsByItemId.values());
  }

  getFramedPoints(): Vec3[] {
    const corners: Vec3[] = [];
    this.objectsByItemId.forEach((object) => corners.push(...object.corners));
    return getFramedPoints(corners, this.room);
  }

  /** Returns whether the picture changed. */
  applyChanges(design: Design, viewState: SceneViewState, pose: ModelPose): boolean {
    let hasChanged = design.room !== this.room;
    this.room = design.room;

    const staleObjects = new Set(this.objectsByItemId.values());
    for (const item of design.items) {
      if (viewState.hiddenItemIds?.includes(item.id)) continue;
      const object = this.objectsByItemId.get(item.id) ?? this.addObject(item);
      staleObjects.delete(object);
      if (object.applyChanges(item, getAppearance(item, viewState, pose))) hasChanged = true;
    }
    staleObjects.forEach((object) => this.removeObject(object));
    return hasChanged || staleObjects.size > 0;
  }

  drawFrame(surface: SceneSurface, projection: Projection, size: ScreenSize): void {
    const roomSolids = this.room ? createRoomSolids(this.room, projection) : [];
    this.roomBatch.setInstances(
      roomSolids.map((solid) => ({ solid, box: solid.box, color: solid.color, grainSeed: 0 })),
    );
    this.resources.updateUniforms(projection.azimuthDeg, surface.getPixelRatio());
    updateCamera(this.camera, projection, size, this.getFramedPoints());
    surface.drawScene(this.scene, this.camera, size);
  }

  /** Frees all GL buffers and programs. The next frame, on any surface, uploads them again. */
  releaseGlResources(): void {
    this.objectsByItemId.forEach((object) => object.dispose());
    this.roomBatch.dispose();
    this.resources.dispose();
  }

  private addObject(item: DesignItem): ItemObject {
    const object = new ItemObject(item, this.resources);
    this.objectsByItemId.set(item.id, object);
    this.scene.add(object.group);
    return object;
  }

  private removeObject(object: ItemObject): void {
    this.objectsByItemId.delete(object.item.id);
    this.scene.remove(object.group);
    object.dispose();
  }
}
