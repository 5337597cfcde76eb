import { Card, Notice, StatRow } from '@/components/ui';
import { CUT_PRECISION, describeUncuttablePart, isCuttable, type CutPart } from '@core/cutList';
import type { Unit } from '@core/types';
import { formatLengthValue } from '@core/units';

import { PartDrawing } from './PartDrawing';

/** The drawing and the figures for the saw. */
export function PartOverview({ part, unit }: { part: CutPart; unit: Unit }) {
  const formatCutLength = (lengthMm: number) => formatLengthValue(lengthMm, unit, CUT_PRECISION);
  return (
    <>
      <Card>
        <PartDrawing part={part} unit={unit} />
      </Card>
      {isCuttable(part) ? (
        <StatRow
          color="accentText"
          stats={[
            { label: 'Cut length', value: formatCutLength(part.cutLengthMm) },
            { label: 'Cut width', value: formatCutLength(part.cutWidthMm) },
            { label: 'Quantity', value: String(part.qty) },
          ]}
        />
      ) : (
        <Notice tone="danger" message={describeUncuttablePart(part)} />
      )}
    </>
  );
}
