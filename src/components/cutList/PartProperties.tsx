import { ListGroup, PropertyRow } from '@/components/ui';
import {
  CUT_PRECISION,
  describeBoard,
  describeGroove,
  describeItem,
  describeMountingOffsets,
  type CutPart,
} from '@core/cutList';
import type { Unit } from '@core/types';
import { formatSize } from '@core/units';

export function PartProperties({ part, unit }: { part: CutPart; unit: Unit }) {
  const grooveTexts = part.grooves.map((groove) => describeGroove(groove, unit));
  const positionText = describeMountingOffsets(part, unit);
  return (
    <ListGroup padded>
      <PropertyRow
        label="Finished size"
        value={formatSize([part.lengthMm, part.widthMm], unit, CUT_PRECISION)}
      />
      <PropertyRow label="Board" value={describeBoard(part, unit)} />
      {grooveTexts.map((text) => (
        <PropertyRow key={text} label="Groove" value={text} />
      ))}
      {positionText && <PropertyRow label="Position" value={positionText} />}
      <PropertyRow label="Cabinet" value={describeItem(part)} />
    </ListGroup>
  );
}
