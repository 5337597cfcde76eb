import type { Guide } from './guides';
import { createPieceGuides, createPieceItem } from './piece';
import type { PointerState, ToolState } from './toolState';
import { generateDesign } from '../../project';
import type { Design, ProjectSettings } from '../../types';

export const PREVIEW_PIECE_ID = 'piece-preview';

/** `design` with the held item where it would land, or with the piece that is being drawn. */
export function getPreviewDesign(
  design: Design,
  pointer: PointerState,
  settings: ProjectSettings,
): Design {
  if (pointer.phase === 'dragging') {
    const { position } = pointer.step;
    const { id } = pointer.start.box;
    return {
      ...design,
      items: design.items.map((item) => (item.id === id ? { ...item, position } : item)),
    };
  }
  if (pointer.phase !== 'pointing' || !pointer.bounds) return design;
  const items = [createPieceItem(PREVIEW_PIECE_ID, pointer.bounds)];
  return { ...design, items: [...design.items, ...generateDesign({ items, settings }).items] };
}

export function getGuides({ pointer, firstPoint }: ToolState): Guide[] {
  if (pointer.phase === 'dragging') return pointer.step.guides;
  if (pointer.phase !== 'pointing' || !pointer.bounds || !firstPoint) return [];
  return createPieceGuides(pointer.bounds, firstPoint);
}

export function getHeldPoint(pointer: PointerState) {
  if (pointer.phase === 'dragging') return pointer.step.grabbedPoint;
  return pointer.phase === 'pointing' ? pointer.point : null;
}
