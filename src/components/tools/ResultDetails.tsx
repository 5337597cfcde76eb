import { Fragment } from 'react';

import { ListGroup, Notice, PropertyRow, SectionHeader } from '@/components/ui';
import type { ToolResult } from '@core/calculators';
import type { Unit } from '@core/types';

import { DiagramCard } from './DiagramCard';

/** Everything in `result` besides its main diagram and headline figures. */
export function ResultDetails({ result, unit }: { result: ToolResult; unit: Unit }) {
  return (
    <>
      {result.advice && <Notice {...result.advice} />}
      {result.detailDiagram && <DiagramCard diagram={result.detailDiagram} unit={unit} />}
      {result.tables.map(({ title, rows }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <ListGroup padded>
            {rows.map((row) => (
              <PropertyRow key={row.label} {...row} />
            ))}
          </ListGroup>
        </Fragment>
      ))}
    </>
  );
}
