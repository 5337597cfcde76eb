import {
  describeBoard,
  describeItem,
  formatCount,
  getDistinctItemName,
  type CutList,
  type CutPart,
} from '@core/cutList';
import type { Unit } from '@core/types';

export type PartGrouping = 'board' | 'cabinet';

export interface PartEntry {
  type: 'part';
  key: string;
  part: CutPart;
  /** Whichever of the cabinet and the board the section's header does not name. */
  context: string | null;
  isFirst: boolean;
  isLast: boolean;
}

export type PartListEntry =
  PartEntry | { type: 'header'; key: string; title: string; detail: string };

/** The cut list's sections, flattened for a virtualized list. */
export function createPartListEntries(
  cutList: CutList,
  grouping: PartGrouping,
  unit: Unit,
): PartListEntry[] {
  const sections =
    grouping === 'board'
      ? cutList.boards.map((group) => ({
          ...group,
          key: group.boardKey,
          title: describeBoard(group.board, unit),
        }))
      : cutList.items.map((group) => ({ ...group, key: group.itemId, title: describeItem(group) }));

  function getContext(part: CutPart): string | null {
    return grouping === 'board' ? getDistinctItemName(cutList, part) : describeBoard(part, unit);
  }

  return sections.flatMap(({ key, title, parts, panelCount }): PartListEntry[] => [
    { type: 'header', key, title, detail: formatCount(panelCount, 'part') },
    ...parts.map((part, index): PartEntry => ({
      type: 'part',
      key: part.id,
      part,
      context: getContext(part),
      isFirst: index === 0,
      isLast: index === parts.length - 1,
    })),
  ]);
}
