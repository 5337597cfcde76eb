import { getUnitSystem } from '../../construction';
import type { ScreenPoint } from '../../drawing';
import { ORIGIN } from '../../geometry';
import { classifyCustomBox, MAX_ITEM_COUNT } from '../../project';
import type { ProjectContent, SceneItem, Vec3 } from '../../types';
import { appendItems, findItem } from '../itemEdits';
import { findAnchor, moveIntoLimits, placeItem } from '../placement';
import { refitRun } from '../refitRun';
import { updateItem } from '../updateItem';
import { computeDragStep, createDragStep, startDrag } from './drag';
import { createPieceItem, findPiecePoint, getPieceBounds } from './piece';
import { followFinger } from './pointer';
import {
  IDLE_POINTER,
  type ToolContext,
  type ToolEvent,
  type ToolState,
  type ToolTransition,
} from './toolState';

/** Commits `after` and selects its last item, unless it has too many. */
function commitNewItems(
  state: ToolState,
  before: ProjectContent,
  after: ProjectContent,
): ToolTransition {
  if (after.items.length > MAX_ITEM_COUNT) return { state, outcome: 'itemLimitReached' };
  const item = after.items.at(-1);
  if (!item) return { state };
  const { id, customBox, componentKind } = item;
  const isPlaceholder = customBox && classifyCustomBox(customBox, componentKind) === 'placeholder';
  return {
    state: { ...state, selectedId: id, alignTargetId: null, firstPoint: null },
    content: refitRun({ before, after, itemId: id }),
    outcome: isPlaceholder ? 'placeholderAdded' : 'itemAdded',
  };
}

function commitPiece(state: ToolState, piece: SceneItem, { content }: ToolContext) {
  const tool = state.pieceOptions.keepsGoing ? 'piece' : 'move';
  return commitNewItems(
    { ...state, tool },
    content,
    appendItems(content, [moveIntoLimits(content, piece)]),
  );
}

function addTypedPiece(state: ToolState, size: Vec3, context: ToolContext): ToolTransition {
  const { content, createId } = context;
  const piece = createPieceItem(createId(), { position: state.firstPoint ?? ORIGIN, size });
  const anchor = findAnchor(content, state.selectedId);
  return commitPiece(state, state.firstPoint ? piece : placeItem(content, piece, anchor), context);
}

function handleTap(state: ToolState, point: ScreenPoint, context: ToolContext): ToolState {
  const itemId = context.view.pickAt(point)?.itemId ?? null;
  const choosesTarget = state.tool === 'align' && findItem(context.content, state.selectedId);
  if (!choosesTarget || itemId === null)
    return { ...state, selectedId: itemId, alignTargetId: null };
  return itemId === state.selectedId ? state : { ...state, alignTargetId: itemId };
}

function movePiecePoint(
  state: ToolState,
  finger: ScreenPoint,
  screenPoint: ScreenPoint,
  { content, view, unit }: ToolContext,
): ToolState {
  const { firstPoint, pieceOptions } = state;
  const system = getUnitSystem(unit);
  const point = findPiecePoint({ content, view, screenPoint, firstPoint, system });
  if (!point) return state;
  const bounds =
    firstPoint && getPieceBounds([firstPoint, point], pieceOptions, view.getProjection(), system);
  return { ...state, pointer: { phase: 'pointing', finger, point, bounds } };
}

function startHold(state: ToolState, finger: ScreenPoint, context: ToolContext): ToolTransition {
  const { content, view } = context;
  if (state.tool === 'piece') {
    return { state: movePiecePoint(state, finger, finger, context), outcome: 'held' };
  }
  const hit = view.pickAt(finger);
  const item = hit && findItem(content, hit.itemId);
  if (!item) return { state };
  const start = startDrag(content, item, hit.point, finger, view.getProjection());
  const pointer = { phase: 'dragging', start, step: createDragStep(start) } as const;
  return {
    state: { ...state, selectedId: item.id, alignTargetId: null, pointer },
    outcome: 'held',
  };
}

function moveHold(state: ToolState, finger: ScreenPoint, context: ToolContext): ToolTransition {
  const { pointer } = state;
  if (pointer.phase === 'pointing') {
    const screenPoint = followFinger(pointer.finger, pointer.finger, finger) ?? pointer.finger;
    return { state: movePiecePoint(state, pointer.finger, screenPoint, context) };
  }
  if (pointer.phase !== 'dragging') return { state };

  const projection = context.view.getProjection();
  const step = computeDragStep(pointer.start, finger, projection, getUnitSystem(context.unit));
  if (!step) return { state };
  const hasNewSnap = step.snapKeys.some((key) => !pointer.step.snapKeys.includes(key));
  return {
    state: { ...state, pointer: { ...pointer, step } },
    outcome: hasNewSnap ? 'snapped' : undefined,
  };
}

function endHold({ pointer, ...fields }: ToolState, context: ToolContext): ToolTransition {
  const state = { ...fields, pointer: IDLE_POINTER };
  const { content, createId } = context;
  if (pointer.phase === 'dragging') {
    const item = findItem(content, pointer.start.box.id);
    const { position } = pointer.step;
    return { state, content: item && updateItem(content, item.id, () => ({ ...item, position })) };
  }
  if (pointer.phase !== 'pointing') return { state };
  if (!state.firstPoint) return { state: { ...state, firstPoint: pointer.point } };
  if (!pointer.bounds) return { state, outcome: 'pieceTooSmall' };
  return commitPiece(state, createPieceItem(createId(), pointer.bounds), context);
}

const READ_ONLY_EVENT_TYPES: readonly ToolEvent['type'][] = ['tap', 'selectItem', 'cancel'];

/** The state machine of Build's tools. */
export function applyToolEvent(
  state: ToolState,
  event: ToolEvent,
  context: ToolContext,
): ToolTransition {
  if (context.isReadOnly && !READ_ONLY_EVENT_TYPES.includes(event.type)) return { state };
  const idleState = { ...state, pointer: IDLE_POINTER };
  switch (event.type) {
    case 'tap':
      return { state: handleTap(idleState, event.point, context) };
    case 'press': {
      const canHold = state.tool === 'piece' || context.view.pickAt(event.point) !== null;
      if (!canHold) return { state };
      return { state: { ...state, pointer: { phase: 'pressing', finger: event.point } } };
    }
    case 'holdStart':
      return startHold(idleState, event.point, context);
    case 'holdMove':
      return moveHold(state, event.point, context);
    case 'holdEnd':
      return endHold(state, context);
    case 'cancel':
      return { state: idleState };
    case 'selectTool':
      return { state: { ...idleState, tool: event.tool, alignTargetId: null, firstPoint: null } };
    case 'selectItem':
      return { state: { ...idleState, selectedId: event.itemId, alignTargetId: null } };
    case 'selectAlignTarget':
      return { state: { ...state, alignTargetId: event.itemId } };
    case 'setPieceOptions':
      return { state: { ...state, pieceOptions: { ...state.pieceOptions, ...event.options } } };
    case 'addTypedPiece':
      return addTypedPiece(idleState, event.size, context);
    case 'addItems': {
      const content = event.addItems({ ...context, selectedId: state.selectedId });
      return commitNewItems({ ...idleState, tool: 'move' }, context.content, content);
    }
  }
}
