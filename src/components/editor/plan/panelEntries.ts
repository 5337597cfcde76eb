import type { CutPart } from '@core/cutList';
import { getPanelId } from '@core/drawing';

/** One physical panel of a cut list row. */
export interface PanelEntry {
  id: string;
  /** "Top", "Side 1 of 2". */
  name: string;
  part: CutPart;
}

export function listPanels(parts: readonly CutPart[]): PanelEntry[] {
  return parts.flatMap((part) =>
    part.panelBounds.map((_bounds, index) => ({
      id: getPanelId(part.id, index),
      name: part.qty === 1 ? part.label : `${part.label} ${index + 1} of ${part.qty}`,
      part,
    })),
  );
}

export function getPanelIds(panels: readonly PanelEntry[], partIds: readonly string[]): string[] {
  return panels.filter(({ part }) => partIds.includes(part.id)).map(({ id }) => id);
}
