import { ListGroup } from '@/components/ui';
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

import { FactRow } from './FactRow';

export function PartFacts({ part, unit }: { part: CutPart; unit: Unit }) {
  const grooveTexts = part.grooves.map((groove) => describeGroove(groove, unit));
  const positionText = describeMountingOffsets(part, unit);
  return (
    <ListGroup padded>
      <FactRow
        label="Finished size"
        value={formatSize([part.lengthMm, part.widthMm], unit, CUT_PRECISION)}
      />
      <FactRow label="Board" value={describeBoard(part, unit)} />
      {grooveTexts.map((text) => (
        <FactRow key={text} label="Groove" value={text} />
      ))}
      {positionText && <FactRow label="Position" value={positionText} />}
      <FactRow label="Cabinet" value={describeItem(part)} />
    </ListGroup>
  );
}
