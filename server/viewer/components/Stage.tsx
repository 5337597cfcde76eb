import { openOutline, resizeOutline } from 'ionicons/icons';
import { useMemo, useState } from 'preact/hooks';

import type { SceneViewState } from '../../../core/scene';
import type { Design, Unit } from '../../../core/types';
import { isWebGlAvailable } from '../scene/attachCanvas';
import { createController } from '../scene/createController';
import { useFrameLayout } from '../scene/useFrameLayout';
import { DesignDrawing } from './DesignDrawing';
import { SceneCanvas } from './SceneCanvas';
import { CameraButtons, ToggleButton } from './toolbarButtons';

const MAX_LARGE_NAME_LENGTH = 44;

interface StageProps {
  name: string;
  design: Design;
  unit: Unit;
  selectedItemId: string | null;
}

type FrontsState = Required<Pick<SceneViewState, 'openAmount' | 'motionAmounts'>>;

function describeGestures(hasWebGl: boolean, hasFronts: boolean): string {
  if (!hasWebGl) return "This browser can't show 3D, so here is a drawing.";
  return hasFronts ? 'Drag to turn · Tap a door or drawer to open it' : 'Drag to turn';
}

/** The title, the 3D view or the drawing that replaces it, and their toolbar. */
export function Stage({ name, design, unit, selectedItemId }: StageProps) {
  const [controller] = useState(createController);
  const { frameRef, layout } = useFrameLayout();
  const [hasWebGl, setHasWebGl] = useState(isWebGlAvailable);
  const [showsDimensions, setShowsDimensions] = useState(false);
  const [fronts, setFronts] = useState<FrontsState>({ openAmount: 0, motionAmounts: {} });

  const hasFronts = design.items.some(({ model }) => model.motions.length > 0);
  const isOpen = fronts.openAmount > 0;
  const display = useMemo(() => ({ unit, finePrecision: false }), [unit]);
  const dimensions = showsDimensions ? display : null;

  function toggleFront(motionKey: string) {
    setFronts(({ openAmount, motionAmounts }) => {
      const amount = 1 - (motionAmounts[motionKey] ?? openAmount);
      return { openAmount, motionAmounts: { ...motionAmounts, [motionKey]: amount } };
    });
  }

  return (
    <div class="stage">
      <header class="stage-header">
        <div class="titles">
          <p class="eyebrow">Design for your approval</p>
          <h1 class={name.length > MAX_LARGE_NAME_LENGTH ? 'long-name' : 'name'}>{name}</h1>
        </div>
        <img class="logo" src="view/logo.svg" alt="Kerfbench" />
      </header>
      <div class="frame" ref={frameRef}>
        {layout && hasWebGl && (
          <SceneCanvas
            controller={controller}
            label={`3D model of ${name}`}
            inputs={{
              ...layout,
              design,
              dimensions,
              viewState: { ...fronts, selectedItemIds: selectedItemId ? [selectedItemId] : [] },
            }}
            onTapFront={toggleFront}
            onFailure={() => setHasWebGl(false)}
          />
        )}
        {layout && !hasWebGl && (
          <DesignDrawing
            label={`Drawing of ${name}`}
            design={design}
            layout={layout}
            isOpen={isOpen}
            dimensions={dimensions}
          />
        )}
      </div>
      <p class="hint">{describeGestures(hasWebGl, hasFronts)}</p>
      <div class="toolbar" role="group" aria-label="View">
        {hasFronts && (
          <ToggleButton
            icon={openOutline}
            label="Open"
            isPressed={isOpen}
            onPress={() => setFronts({ openAmount: isOpen ? 0 : 1, motionAmounts: {} })}
          />
        )}
        <ToggleButton
          icon={resizeOutline}
          label="Sizes"
          isPressed={showsDimensions}
          onPress={() => setShowsDimensions(!showsDimensions)}
        />
        {hasWebGl && <CameraButtons controller={controller} />}
      </div>
    </div>
  );
}
