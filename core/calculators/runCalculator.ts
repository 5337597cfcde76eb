import type { Diagram } from './diagram/types';
import { createToolError } from './fields';
import type { Calculator, ResultRow, ToolContext, ToolError, ToolResult } from './types';
import { getUnitSystem, isShorter } from '../construction';
import { formatLength } from '../units';

/** The result for `input`, or the first reason why it has none. */
export function runCalculator<Input>(
  calculator: Calculator<Input>,
  input: Input,
  context: ToolContext,
): ToolResult | ToolError {
  const { unit } = context;
  for (const field of calculator.getForm(input, context).flatMap(({ fields }) => fields)) {
    if (field.kind !== 'length') continue;
    const { key, label, limits } = field;
    const valueMm = Number(input[key]);
    const minMm = limits.min[getUnitSystem(unit)];
    const maxMm = limits.max[getUnitSystem(unit)];
    if (isShorter(valueMm, minMm)) {
      return createToolError(
        key,
        `${label} must be at least ${formatLength(minMm, unit, 'exact')}.`,
      );
    }
    if (isShorter(maxMm, valueMm)) {
      return createToolError(key, `${label} can be ${formatLength(maxMm, unit, 'exact')} at most.`);
    }
  }
  return calculator.calculateResult(input, context);
}

function clearRowValues(rows: readonly ResultRow[]): ResultRow[] {
  return rows.map(({ label }) => ({ label, value: '–' }));
}

function clearDiagramValues(diagram: Diagram): Diagram {
  return {
    ...diagram,
    dimensions: [],
    shapes: diagram.shapes.filter(({ kind }) => kind === 'polygon'),
  };
}

/** `result` with its labels and outlines, and none of its numbers. */
export function clearResultValues(result: ToolResult): ToolResult {
  return {
    ok: true,
    stats: clearRowValues(result.stats),
    diagram: clearDiagramValues(result.diagram),
    detailDiagram: result.detailDiagram && clearDiagramValues(result.detailDiagram),
    tables: result.tables.map(({ title, rows }) => ({ title, rows: clearRowValues(rows) })),
  };
}
