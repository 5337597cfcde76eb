import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';

import {
  describeOverallSize,
  getItemSizeMm,
  listDesignFinishes,
  type DesignFinish,
} from '../../share';
import { colors, finishes } from '../../theme';
import type { Design, DesignItem, Unit } from '../../types';
import { formatLength, formatSize } from '../../units';
import { drawItemThumbnail } from '../designPictures';
import {
  createTable,
  createTextBlock,
  drawRect,
  placeSideBySide,
  prependHeading,
  stackBlocks,
  textStyles,
  type Block,
  type TableColumn,
} from '../pdf';
import { CAPTION_GAP_PT, createCaption } from './quoteStyles';

const GRID_COLUMN_COUNT = 4;
const SIZE_NAMES = ['Width', 'Height', 'Depth'];
const SWATCH_SIZE_PT = 24;
const SWATCH_RADIUS_PT = 7;
const SWATCH_GAP_PT = 8;

/** `cells` in rows under a caption. */
function createGrid(caption: string, cells: Block[], widthPt: number): Block[] {
  const rows = chunk(cells, GRID_COLUMN_COUNT).map((row) => ({
    ...placeSideBySide(row, widthPt / GRID_COLUMN_COUNT),
    gapPt: CAPTION_GAP_PT,
  }));
  return prependHeading(createCaption(caption, widthPt), rows);
}

/** The width, height and depth of a design that has one item. */
export function createSizeSection(design: Design, unit: Unit, widthPt: number): Block[] {
  const [item] = design.items;
  if (!item || design.items.length > 1) return [];
  const cells = getItemSizeMm(item).map((lengthMm, index) =>
    stackBlocks([
      createTextBlock(formatLength(lengthMm, unit), textStyles.heading, widthPt),
      createTextBlock(SIZE_NAMES[index] ?? '', textStyles.secondary, widthPt),
    ]),
  );
  const overallSize = describeOverallSize(design, unit);
  return [
    ...createGrid('Size', cells, widthPt),
    ...(overallSize
      ? [createTextBlock(overallSize, textStyles.note, widthPt, CAPTION_GAP_PT)]
      : []),
  ];
}

function createFinishCell({ finishId, name, uses }: DesignFinish, widthPt: number): Block {
  const square = { x: 0, y: 0, width: SWATCH_SIZE_PT, height: SWATCH_SIZE_PT };
  const paint = { fill: finishes[finishId].color, stroke: colors.grabber };
  const swatch = { heightPt: SWATCH_SIZE_PT, shapes: [drawRect(square, paint, SWATCH_RADIUS_PT)] };
  const text = stackBlocks([
    createTextBlock(name, textStyles.strong, widthPt),
    createTextBlock(uses, textStyles.secondary, widthPt),
  ]);
  return placeSideBySide([swatch, text], SWATCH_SIZE_PT + SWATCH_GAP_PT);
}

export function createFinishSection(design: Design, widthPt: number): Block[] {
  const cells = listDesignFinishes(design).map((finish) => createFinishCell(finish, widthPt));
  return createGrid('Finishes', cells, widthPt);
}

/** False for an appliance or another placeholder, which is drawn but not priced. */
function isQuoted({ model }: DesignItem): boolean {
  return model.parts.length > 0 || model.hardware.length > 0;
}

export function createPlaceholderNote(design: Design, widthPt: number): Block[] {
  if (design.items.every(isQuoted)) return [];
  const text = 'Appliances and other grey blocks are drawn for position only.';
  return [createTextBlock(text, textStyles.note, widthPt, CAPTION_GAP_PT)];
}

/** "Body: White melamine · Fronts: Oak melamine". */
function describeItemFinishes(item: DesignItem): string {
  const itemFinishes = listDesignFinishes({ items: [item], room: null });
  return itemFinishes
    .map(({ name, uses }) => (itemFinishes.length > 1 ? `${uses}: ${name}` : name))
    .join(' · ');
}

/** Build names the copies of an item "Wall cabinet 2", "Wall cabinet 3". */
function removeCopyNumber(name: string): string {
  return name.replace(/ \d{1,2}$/, '');
}

/** The items of a design that has several. Items of one name, size and finish share a row. */
export function createItemTable(design: Design, unit: Unit, widthPt: number): Block[] {
  if (design.items.length < 2) return [];
  const groups = groupBy(design.items.filter(isQuoted), (item) =>
    JSON.stringify([
      removeCopyNumber(item.name),
      getItemSizeMm(item),
      item.model.parts.map((part) => part.qty),
      describeItemFinishes(item),
    ]),
  );
  const rows = Object.values(groups).flatMap(([item, ...copies]) =>
    item ? { item, qty: 1 + copies.length } : [],
  );
  const columns: TableColumn<(typeof rows)[number]>[] = [
    { title: 'Item', widthPt: 46, drawCell: ({ item }) => drawItemThumbnail(item) },
    {
      title: '',
      style: textStyles.strong,
      getText: ({ item, qty }) => (qty > 1 ? removeCopyNumber(item.name) : item.name),
      getDetail: ({ item }) => describeItemFinishes(item),
    },
    {
      title: 'Width × height × depth',
      widthPt: 170,
      getText: ({ item }) => formatSize(getItemSizeMm(item), unit),
    },
    { title: 'Qty', widthPt: 30, align: 'end', getText: ({ qty }) => String(qty) },
  ];
  return createTable({ heading: 'What is included', columns, rows }, widthPt);
}
