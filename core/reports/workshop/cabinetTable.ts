import { drawItemElevation } from './drawItemElevation';
import type { ReportInput } from './reportInput';
import { formatFinishedValues, type ItemGroup } from '../../cutList';
import type { DesignItem } from '../../types';
import { createTable, textStyles, type Block, type TableColumn } from '../pdf';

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
    { title: 'Cabinet', widthPt: 46, drawCell: ({ item }) => drawItemElevation(item.model) },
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
