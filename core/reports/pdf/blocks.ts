import type { Markup } from './markup';
import { drawTextLines, translateShapes } from './shapes';
import { wrapText } from './textLayout';
import type { TextStyle } from './textStyles';

/** Content that is never split across pages, drawn from its own top left corner. */
export interface Block {
  heightPt: number;
  shapes: Markup[];
  /** Space above the block. It is dropped at the top of a page. */
  gapPt?: number;
  /** Drawn above the block when it starts a page: the header of the table that it continues. */
  continuationHeader?: Block;
}

export function createTextBlock(text: string, style: TextStyle, widthPt: number, gapPt = 0): Block {
  const lines = wrapText(text, style, widthPt);
  const shapes = drawTextLines(lines, { x: 0, y: 0 }, style);
  return { heightPt: lines.length * style.lineHeightPt, shapes, gapPt };
}

/** One block that keeps `blocks` on the same page. It takes over the first block's gap. */
export function stackBlocks(blocks: readonly Block[]): Block {
  let heightPt = 0;
  const shapes = blocks.map((block, index) => {
    const y = index === 0 ? 0 : heightPt + (block.gapPt ?? 0);
    heightPt = y + block.heightPt;
    return translateShapes(block.shapes, { x: 0, y });
  });
  return { heightPt, shapes, gapPt: blocks[0]?.gapPt };
}

/** One block of `blocks` whose left edges are `pitchPt` apart. */
export function placeSideBySide(blocks: readonly Block[], pitchPt: number): Block {
  return {
    heightPt: Math.max(...blocks.map((block) => block.heightPt)),
    shapes: blocks.map(({ shapes }, index) =>
      translateShapes(shapes, { x: index * pitchPt, y: 0 }),
    ),
  };
}

/** Joins `heading` to the first of `blocks`, so that no page ends with a heading. */
export function prependHeading(heading: Block, blocks: readonly Block[]): Block[] {
  const [firstBlock, ...otherBlocks] = blocks;
  return firstBlock ? [stackBlocks([heading, firstBlock]), ...otherBlocks] : [];
}

/** One block per page, each at most `pageHeightPt` high. */
export function paginateBlocks(blocks: readonly Block[], pageHeightPt: number): Block[] {
  const pages: Block[][] = [];
  let usedHeightPt = 0;
  for (const block of blocks) {
    const page = pages.at(-1);
    usedHeightPt += (block.gapPt ?? 0) + block.heightPt;
    if (page && usedHeightPt <= pageHeightPt) {
      page.push(block);
    } else {
      const header = block.continuationHeader;
      pages.push(header ? [header, { ...block, gapPt: 0 }] : [block]);
      usedHeightPt = (header?.heightPt ?? 0) + block.heightPt;
    }
  }
  return pages.map(stackBlocks);
}
