import { useMemo } from 'preact/hooks';

import { drawDesign, getInnerRect } from '../../../core/drawing';
import type { Design, LengthDisplay } from '../../../core/types';
import type { FrameLayout } from '../scene/useFrameLayout';

interface DesignDrawingProps {
  label: string;
  design: Design;
  layout: FrameLayout;
  isOpen: boolean;
  dimensions: LengthDisplay | null;
}

/** `drawDesign` puts no user's text in its markup. */
export function DesignDrawing({ label, design, layout, isOpen, dimensions }: DesignDrawingProps) {
  const svg = useMemo(() => {
    const { left, top, right, bottom } = getInnerRect(layout.size, layout.insets);
    return drawDesign(design, {
      width: right - left,
      height: bottom - top,
      fronts: isOpen ? 'open' : 'closed',
      dimensions: dimensions ?? undefined,
    });
  }, [design, layout, isOpen, dimensions]);
  return (
    <div class="drawing" role="img" aria-label={label} dangerouslySetInnerHTML={{ __html: svg }} />
  );
}
