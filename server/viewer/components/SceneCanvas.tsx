import { useEffect, useLayoutEffect, useRef } from 'preact/hooks';

import { drawDimensionLines } from '../../../core/drawing';
import type { SceneController, SceneInputs } from '../../../core/scene';
import { attachCanvas } from '../scene/attachCanvas';

interface SceneCanvasProps {
  controller: SceneController;
  label: string;
  inputs: Partial<SceneInputs>;
  /** Both callbacks are read once, on mount. */
  onTapFront: (motionKey: string) => void;
  onFailure: () => void;
}

export function SceneCanvas({ controller, label, inputs, ...callbacks }: SceneCanvasProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const overlayRef = useRef<SVGSVGElement>(null);

  useLayoutEffect(() => controller.setInputs(inputs), [controller, inputs]);

  // It runs after the first paint, so that the text appears before the shaders are compiled.
  useEffect(() => {
    const canvas = canvasRef.current;
    const overlay = overlayRef.current;
    if (!canvas || !overlay) return;
    const detachCanvas = attachCanvas(canvas, controller, callbacks);
    const unsubscribe = controller.subscribe(() => {
      overlay.innerHTML = drawDimensionLines(controller.getDimensionLines());
    });
    return () => {
      unsubscribe();
      detachCanvas();
    };
  }, [controller]);

  return (
    <>
      <canvas
        ref={canvasRef}
        role="application"
        aria-label={`${label}. Arrow keys turn it, plus and minus zoom, and Home resets the view.`}
      />
      <svg ref={overlayRef} class="dimension-lines" aria-hidden="true" />
    </>
  );
}
