import {
  defineFigure,
  isShorter,
  PLINTH_SETBACK_MM,
  type MeasurementSystem,
} from '../construction';
import { createIntervalFrom, createIntervalTo, type Region } from '../geometry';
import { generateItemModel } from '../project';
import type { ComponentKind, CustomBox, ProjectContent, SceneItem } from '../types';
import { measureGaps } from './gaps';
import { getItemBox, getItemRegion } from './itemBox';
import { getSurroundings } from './placement';
import { coversItem, findRun, getRunInterval, splitAtJoints, type RunMember } from './runs';

const WORKTOP_OVERHANG_MM = defineFigure(22, 1.25);
const MAX_WORKTOP_LEVEL_MM = 1250;
export const MAX_FILLER_WIDTH_MM = 300;

interface FitContext {
  content: ProjectContent;
  cabinet: SceneItem;
  defaultBox: CustomBox;
  system: MeasurementSystem;
}

/** The regions, in the cabinet's frame, of the component's pieces. None if it does not fit there. */
export type FitComponent = (context: FitContext) => Region[];

/** Returns a test of whether a run member lacks a component of `kind`. */
function createUncoveredTest({ content }: FitContext, kind: ComponentKind) {
  const pieces = content.items.filter(({ componentKind }) => componentKind === kind);
  return ({ item }: RunMember) => !pieces.some((piece) => coversItem(content, piece, item));
}

function getCabinetMember({ content, cabinet }: FitContext): RunMember {
  return { item: cabinet, region: getItemRegion(content, cabinet, cabinet.rotationY) };
}

/** Covers the base units of the run, and any lower appliance among them. */
export const fitWorktop: FitComponent = (context) => {
  const { content, cabinet, defaultBox, system } = context;
  const first = getCabinetMember(context);
  const topMm = first.region.y.end;
  const isUncovered = createUncoveredTest(context, 'worktop');
  if (topMm > MAX_WORKTOP_LEVEL_MM || !isUncovered(first)) return [];

  const run = findRun(
    content,
    cabinet,
    (member) => !isShorter(topMm, member.region.y.end) && isUncovered(member),
  );
  const { start, end } = getRunInterval(run, 'z');
  const z = { start, end: end + WORKTOP_OVERHANG_MM[system] };
  return [{ x: getRunInterval(run, 'x'), y: createIntervalFrom(topMm, defaultBox.h), z }];
};

/** Hides the legs of the run, and continues under its fillers. */
export const fitPlinth: FitComponent = (context) => {
  const { content, cabinet, defaultBox, system } = context;
  const first = getCabinetMember(context);
  const isUncovered = createUncoveredTest(context, 'plinth');
  const needsPlinth = (member: RunMember) =>
    (member.item.componentKind === 'filler' || getItemBox(content, member.item).legHeightMm > 0) &&
    isUncovered(member);
  if (!needsPlinth(first)) return [];

  const { position, size } = generateItemModel(
    cabinet,
    content.settings.construction,
  ).carcassBounds;
  const y = createIntervalFrom(first.region.y.start, position.y);
  const z = createIntervalTo(
    first.region.z.start + size.z - PLINTH_SETBACK_MM[system],
    defaultBox.d,
  );
  const run = findRun(content, cabinet, needsPlinth);
  return splitAtJoints(getRunInterval(run, 'x'), run).map((x) => ({ x, y, z }));
};

/** The two ends of the cabinet's run, the nearer first, each with the free space beyond it. */
function getRunEnds({ content, cabinet }: FitContext) {
  const run = findRun(content, cabinet);
  const surroundings = getSurroundings(content, cabinet, cabinet.rotationY);
  const leftEnds = run.slice(0, 1).map((member) => ({
    ...member,
    gapMm: measureGaps(member.region, 'x', surroundings).beforeMm,
    getInterval: (widthMm: number) => createIntervalTo(member.region.x.start, widthMm),
  }));
  const rightEnds = run.slice(-1).map((member) => ({
    ...member,
    gapMm: measureGaps(member.region, 'x', surroundings).afterMm,
    getInterval: (widthMm: number) => createIntervalFrom(member.region.x.end, widthMm),
  }));
  const isNearerToLeft = run.findIndex(({ item }) => item === cabinet) < (run.length - 1) / 2;
  return isNearerToLeft ? [...leftEnds, ...rightEnds] : [...rightEnds, ...leftEnds];
}

/** Closes a narrow gap at an end of the run, flush with the fronts. */
export const fitFiller: FitComponent = (context) => {
  const { content, defaultBox } = context;
  const ends = getRunEnds(context).filter(({ gapMm }) => !isShorter(gapMm, defaultBox.d));
  const narrowEnd = ends.find(({ gapMm }) => gapMm <= MAX_FILLER_WIDTH_MM);
  const end = narrowEnd ?? ends[0];
  if (!end) return [];
  const { y, z } = end.region;
  return [
    {
      x: end.getInterval(narrowEnd?.gapMm ?? defaultBox.w),
      y: { start: y.start + getItemBox(content, end.item).legHeightMm, end: y.end },
      z: createIntervalTo(z.end, defaultBox.d),
    },
  ];
};

/** Covers the side of the cabinet at an open end of the run. */
export const fitEndPanel: FitComponent = (context) => {
  const { w } = context.defaultBox;
  const end = getRunEnds(context).find(
    ({ item, gapMm }) => item.templateId !== null && !isShorter(gapMm, w),
  );
  return end ? [{ ...end.region, x: end.getInterval(w) }] : [];
};
