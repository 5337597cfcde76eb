import {
  CODE_COLUMN,
  createCutSizeColumn,
  createSizeColumn,
  GLYPH_COLUMN,
  QTY_COLUMN,
} from './partColumns';
import type { ReportInput } from './reportInput';
import {
  describeBoard,
  describeEdgeBand,
  describeEdges,
  describeGroove,
  describeMountingOffsets,
  describeSizeConvention,
  formatFinishedSize,
  getDistinctItemName,
  hasBands,
  type CutPart,
} from '../../cutList';
import { createTable, createTextBlock, textStyles, type Block, type TableColumn } from '../pdf';

const NOTE_GAP_PT = 2;

function createColumns({ cutList, display }: ReportInput): TableColumn<CutPart>[] {
  const { parts } = cutList;
  return [
    CODE_COLUMN,
    {
      title: 'Part',
      getText: (part) => part.label,
      getDetail: (part) => getDistinctItemName(cutList, part),
    },
    QTY_COLUMN,
    createCutSizeColumn(parts, display.unit),
    createSizeColumn('Finished size', textStyles.secondary, parts, (part) =>
      formatFinishedSize(part, display),
    ),
    GLYPH_COLUMN,
    {
      title: 'Bands',
      widthPt: 106,
      getText: (part) => describeEdges(part.edges),
      getDetail: (part) => (hasBands(part) ? describeEdgeBand(part.edgeBand, display.unit) : null),
    },
    { title: 'Grain', widthPt: 42, getText: (part) => (part.grainLocked ? 'Locked' : 'Free') },
  ];
}

export function createCutListSection(input: ReportInput, widthPt: number): Block[] {
  const { cutList, display } = input;
  const columns = createColumns(input);
  const getNote = (part: CutPart) =>
    [
      ...part.grooves.map((groove) => `Groove ${describeGroove(groove, display.unit)}`),
      describeMountingOffsets(part, display.unit),
    ]
      .filter(Boolean)
      .join(' · ');
  const convention = describeSizeConvention(cutList, display);
  return [
    createTextBlock('Cut list', textStyles.heading, widthPt),
    createTextBlock(convention, textStyles.secondary, widthPt, NOTE_GAP_PT),
    ...cutList.boards.flatMap(({ board, parts }) => {
      const heading = describeBoard(board, display.unit);
      return createTable({ heading, columns, rows: parts, getNote }, widthPt);
    }),
  ];
}
