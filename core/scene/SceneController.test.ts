import { Vector3 } from 'three';

import { createTestScene } from '../../dev/testing/createTestScene';
import { planTemplates } from '../catalog';
import { encloseScreenPoints, getPanelId } from '../drawing';
import {
  createCabinetGrid,
  createSampleDesign,
  createSampleItem,
} from '../drawing/testing/sampleDesigns';
import { AXES, getCenter, getCorners } from '../geometry';

/** On the door of the default base cabinet, clear of its shelf and handle. */
const DOOR_POINT = { x: 200, y: 200, z: 578 };

function createCabinet(changes = {}) {
  return createSampleDesign([createSampleItem('base-cabinet', changes)]);
}

function createIdleScene(inputs = {}) {
  const testScene = createTestScene({ design: createCabinet(), ...inputs });
  const renderSpy = jest.spyOn(testScene.renderer, 'render');
  testScene.runUntilIdle();
  const [scene, camera] = renderSpy.mock.lastCall;
  return { ...testScene, scene, camera };
}

function getBoxGeometry(scene, itemId = 'base-cabinet') {
  return scene.getObjectByName(itemId).children[0].geometry;
}

function readVector(geometry, attributeName, index) {
  return new Vector3().fromBufferAttribute(geometry.getAttribute(attributeName), index).toArray();
}

function convertToFloats(vector) {
  return AXES.map((axis) => Math.fround(vector[axis]));
}

function findPart(design, role) {
  return design.items[0].model.parts.find((part) => part.role === role);
}

function pickFromFront(viewState) {
  const { controller, runUntilIdle } = createIdleScene({ viewState });
  controller.setView('front');
  runUntilIdle();
  return controller.pickAt(controller.projectPoint(DOOR_POINT));
}

describe('scene graph', () => {
  it.each(planTemplates.map(({ id }) => id))(
    'draws each panel of %s as its bounds',
    (templateId) => {
      const design = createSampleDesign([createSampleItem(templateId)]);
      const geometry = getBoxGeometry(createIdleScene({ design }).scene, templateId);
      const panels = design.items[0].model.parts.flatMap((part) => part.panelBounds);
      expect(
        panels.map((_, index) => [
          readVector(geometry, 'center', index),
          readVector(geometry, 'size', index),
        ]),
      ).toEqual(
        panels.map((bounds) => [convertToFloats(getCenter(bounds)), convertToFloats(bounds.size)]),
      );
    },
  );

  it('runs the grain along the length of each part', () => {
    const geometry = getBoxGeometry(createIdleScene().scene);
    const lengthsMm = createCabinet().items[0].model.parts.flatMap((part) =>
      part.panelBounds.map(() => part.lengthMm),
    );
    const sizesAlongGrain = lengthsMm.map(
      (_, index) =>
        readVector(geometry, 'size', index)[geometry.getAttribute('lengthAxis').getX(index)],
    );
    expect(sizesAlongGrain).toEqual(lengthsMm);
  });

  it('draws 100 cabinets in at most 5 draw calls each', () => {
    const { stats } = createIdleScene({ design: createSampleDesign(createCabinetGrid(100)) });
    expect(stats.drawCallCount).toBeGreaterThanOrEqual(100);
    expect(stats.drawCallCount).toBeLessThanOrEqual(500);
  });

  it('moves an item without rewriting its instances', () => {
    const { controller, scene } = createIdleScene();
    const buffer = getBoxGeometry(scene).getAttribute('center').data;
    const { version } = buffer;
    controller.setInputs({ design: createCabinet({ position: { x: 250, y: 0, z: 0 } }) });
    expect(scene.getObjectByName('base-cabinet').position.x).toBe(250);
    expect(buffer.version).toBe(version);
  });

  it('creates no GL object for a resize', () => {
    const { controller, stats, runUntilIdle } = createIdleScene();
    const { createdObjectCount } = stats;
    controller.setInputs({ design: createCabinet({ params: { widthMm: 800 } }) });
    runUntilIdle();
    expect(stats.createdObjectCount).toBe(createdObjectCount);
  });

  it('leaks no geometry, program or texture in 1,000 edits', () => {
    const { controller, renderer, stats, runFrame } = createIdleScene();
    const countResources = () => ({
      ...renderer.info.memory,
      programs: renderer.info.programs.length,
      glObjects: stats.liveObjects.size,
    });
    const initialCounts = countResources();
    for (let index = 0; index < 1000; index++) {
      const params = { widthMm: 400 + (index % 400), shelfCount: index % 3 };
      controller.setInputs({
        design: createCabinet({ id: `item-${Math.floor(index / 50)}`, params }),
      });
      runFrame();
    }
    expect(countResources()).toEqual(initialCounts);
  });

  it('tints only the selected panel', () => {
    const { controller, scene } = createIdleScene();
    const geometry = getBoxGeometry(scene);
    const readColors = () =>
      Array.from({ length: geometry.instanceCount }, (_, index) =>
        readVector(geometry, 'baseColor', index).join(),
      );
    const plainColors = readColors();
    controller.setInputs({
      viewState: { selectedPanelIds: [getPanelId(findPart(createCabinet(), 'side').id, 1)] },
    });
    expect(readColors().filter((color, index) => color !== plainColors[index])).toHaveLength(1);
  });
});

describe('picking', () => {
  it('returns the nearest panel with its hit point and normal', () => {
    const { position, size } = findPart(createCabinet(), 'door').panelBounds[0];
    expect(pickFromFront({})).toMatchObject({
      itemId: 'base-cabinet',
      panel: { part: { role: 'door' }, index: 0 },
      point: {
        x: expect.closeTo(200),
        y: expect.closeTo(200),
        z: expect.closeTo(position.z + size.z),
      },
      normal: { x: 0, y: 0, z: 1 },
    });
  });

  it('passes through a hidden panel', () => {
    const hiddenPanelIds = [pickFromFront({}).panel.id];
    expect(pickFromFront({ hiddenPanelIds }).panel.part.role).toBe('back');
  });

  it('passes a door that its motionKey opened', () => {
    const motionAmounts = { [pickFromFront({}).motionKey]: 1 };
    expect(pickFromFront({ motionAmounts }).panel.part.role).toBe('back');
  });

  it.each([
    { hiddenItemIds: ['base-cabinet'] },
    { ghostItemIds: ['base-cabinet'] },
    { assemblyStepIndex: 0 },
  ])('returns null with %j', (viewState) => {
    expect(pickFromFront(viewState)).toBeNull();
  });

  it('returns the normal of a turned item in scene coordinates', () => {
    const { controller } = createIdleScene({ design: createCabinet({ rotationY: 90 }) });
    const pick = controller.pickAt(controller.projectPoint({ x: 578, y: 200, z: -200 }));
    expect(pick).toMatchObject({ panel: { part: { role: 'door' } }, normal: { x: 1 } });
  });
});

describe('camera', () => {
  const corners = getCorners(createCabinet().items[0].model.overallBounds);

  it.each(['threeQuarter', 'front', 'side', 'top'])(
    'draws points where projectPoint puts them in the %s view',
    (viewName) => {
      const { controller, camera, runUntilIdle } = createIdleScene({
        insets: { left: 60, bottom: 300 },
      });
      controller.setView(viewName);
      runUntilIdle();
      for (const corner of corners) {
        const { x, y } = new Vector3().copy(corner).project(camera);
        expect(controller.projectPoint(corner)).toEqual({
          x: expect.closeTo((1 + x) * 195),
          y: expect.closeTo((1 - y) * 422),
        });
      }
    },
  );

  it('resolves 0.1 mm in a 16-bit depth buffer at full zoom', () => {
    const { controller, camera, runUntilIdle } = createIdleScene();
    controller.zoomBy(100);
    runUntilIdle();
    const getDepth = (z) => (new Vector3(0, 0, z).project(camera).z + 1) * 2 ** 15;
    expect(getDepth(0) - getDepth(0.1)).toBeGreaterThan(1);
  });

  it('fits the design between the insets', () => {
    const { controller } = createIdleScene({ insets: { top: 200, bottom: 444 } });
    const { top, bottom } = encloseScreenPoints(
      corners.map((corner) => controller.projectPoint(corner)),
    );
    expect(top).toBeGreaterThan(200);
    expect(bottom).toBeLessThan(400);
    expect(bottom - top).toBeGreaterThan(150);
  });

  it('keeps the point under a pinch in place', () => {
    const { controller } = createIdleScene();
    const focus = { x: 120, y: 380 };
    const { point } = controller.pickAt(focus);
    controller.zoomBy(4, focus);
    expect(controller.projectPoint(point)).toEqual({
      x: expect.closeTo(120),
      y: expect.closeTo(380),
    });
  });

  it('stays still while autoFit is off', () => {
    const { controller, runUntilIdle } = createIdleScene({ autoFit: false });
    const projection = controller.getProjection();
    controller.setInputs({ design: createCabinet({ position: { x: 900, y: 0, z: 0 } }) });
    runUntilIdle();
    expect(controller.getProjection()).toBe(projection);
  });
});

describe('frames', () => {
  it('draws none while idle, also when equal inputs are set again', () => {
    const { controller, runUntilIdle } = createIdleScene();
    controller.setInputs({ design: createCabinet(), viewState: {}, insets: {} });
    expect(runUntilIdle()).toBe(0);
  });

  it('draws one for several changes', () => {
    const { controller, runUntilIdle } = createIdleScene();
    controller.orbitBy(5, 0);
    controller.zoomBy(1.1);
    expect(runUntilIdle()).toBe(1);
  });

  it('animates opening over many frames', () => {
    const { controller, runUntilIdle } = createIdleScene();
    controller.setInputs({ viewState: { openAmount: 1 } });
    expect(runUntilIdle()).toBeGreaterThan(10);
  });

  it('opens in one frame under reduced motion', () => {
    const { controller, runUntilIdle } = createIdleScene({ reducedMotion: true });
    controller.setInputs({ viewState: { openAmount: 1 } });
    expect(runUntilIdle()).toBe(1);
  });
});
