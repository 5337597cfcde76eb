import type { ReportInput } from './reportInput';
import { formatFinishedValues, type ItemGroup } from '../../cutList';
import { drawDesign } from '../../drawing';
import type { DesignItem } from '../../types';
import {
  createTable,
  textStyles,
  translateShapes,
  trustSvg,
  type Block,
  type TableColumn,
} from '../pdf';

const THUMBNAIL_SIZE_PT = 36;
/** Makes the drawing's fixed margins and line weights small enough for a thumbnail. */
const THUMBNAIL_SCALE = 0.2;

function drawThumbnail(item: DesignItem): Block {
  const size = THUMBNAIL_SIZE_PT / THUMBNAIL_SCALE;
  const design = { items: [{ ...item, rotationY: 0 }], room: null };
  const picture = trustSvg(drawDesign(design, { width: size, height: size }));
  const shapes = [translateShapes(picture, { x: 0, y: 0 }, THUMBNAIL_SCALE)];
  return { heightPt: THUMBNAIL_SIZE_PT, shapes };
}

/** Maps each code letter to its item, whose name the other tables may truncate. */
export function createCabinetTable(
  { cutList, design, display }: ReportInput,
  widthPt: number,
): Block[] {
  const rows = cutList.items.flatMap((group) =>
    design.items.filter(({ id }) => id === group.itemId).map((item) => ({ ...group, item })),
  );
  const columns: TableColumn<ItemGroup & { item: DesignItem }>[] = [
    { title: 'Code', widthPt: 40, style: textStyles.strong, getText: (row) => row.itemCode },
    { title: 'Cabinet', widthPt: 46, drawCell: ({ item }) => drawThumbnail(item) },
    { title: '', getText: (row) => row.itemName },
    {
      title: 'Width × height × depth',
      widthPt: 160,
      getText({ item }) {
        const { x, y, z } = item.model.carcassBounds.size;
        return formatFinishedValues([x, y, z], display);
      },
    },
    { title: 'Parts', widthPt: 42, getText: (row) => String(row.panelCount) },
  ];
  return createTable({ heading: 'Cabinets and pieces', columns, rows }, widthPt);
}
