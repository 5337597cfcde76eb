import { DEFAULT_THICKNESS_MM, getUnitSystem } from '../../construction';
import type { ScreenPoint } from '../../drawing';
import type { Bounds, ProjectContent, Unit, Vec3 } from '../../types';
import type { AddContext } from '../itemEdits';
import type { DragStart, DragStep } from './drag';
import type { PieceOptions } from './piece';
import type { PointerView } from './pointer';

export type Tool = 'move' | 'rotate' | 'align' | 'piece';

/** What the finger is doing. `pressing` is a touch that may still become a hold. */
export type PointerState =
  | { phase: 'idle' }
  | { phase: 'pressing'; finger: ScreenPoint }
  | { phase: 'dragging'; start: DragStart; step: DragStep }
  | { phase: 'pointing'; finger: ScreenPoint; point: Vec3; bounds: Bounds | null };

export interface ToolState {
  tool: Tool;
  selectedId: string | null;
  /** The item that the selected one is aligned to. */
  alignTargetId: string | null;
  pieceOptions: PieceOptions;
  /** The first corner of the piece that is being drawn. */
  firstPoint: Vec3 | null;
  pointer: PointerState;
}

export type ToolEvent =
  | { type: 'tap' | 'press' | 'holdStart' | 'holdMove'; point: ScreenPoint }
  | { type: 'holdEnd' | 'cancel' }
  | { type: 'selectTool'; tool: Tool }
  | { type: 'selectItem' | 'selectAlignTarget'; itemId: string | null }
  | { type: 'setPieceOptions'; options: Partial<PieceOptions> }
  | { type: 'addTypedPiece'; size: Vec3 }
  | { type: 'addItems'; addItems: (context: AddContext) => ProjectContent };

export interface ToolContext extends Omit<AddContext, 'selectedId'> {
  view: PointerView;
  isReadOnly: boolean;
}

export type ToolOutcome =
  'held' | 'snapped' | 'itemAdded' | 'placeholderAdded' | 'pieceTooSmall' | 'itemLimitReached';

export interface ToolTransition {
  state: ToolState;
  /** The content after an edit, which is one undo step. */
  content?: ProjectContent;
  outcome?: ToolOutcome;
}

export const IDLE_POINTER: PointerState = { phase: 'idle' };

export function createToolState(unit: Unit): ToolState {
  const panelThicknessMm = DEFAULT_THICKNESS_MM[getUnitSystem(unit)];
  return {
    tool: 'move',
    selectedId: null,
    alignTargetId: null,
    pieceOptions: { shape: 'panel', panelThicknessMm, keepsGoing: false },
    firstPoint: null,
    pointer: IDLE_POINTER,
  };
}
