import { getUnitSystem } from '../../construction';
import { convertToMm } from '../../units';
import { runCalculator } from '../runCalculator';
import { toolDefinitions } from '../toolDefinitions';

export function convertInches(inches) {
  return convertToMm(inches, 'in');
}

/** Runs a tool on its defaults and `changes`. `values` holds every result row by its label. */
export function runTool(toolId, changes = {}, unit = 'mm', system = getUnitSystem(unit)) {
  const { calculator } = toolDefinitions[toolId];
  const input = { ...calculator.getDefaultInput(system), ...changes };
  const outcome = runCalculator(calculator, input, { unit, system });
  const rows = outcome.ok
    ? [...outcome.tables.flatMap((table) => table.rows), ...outcome.stats]
    : [];
  return { ...outcome, values: Object.fromEntries(rows.map(({ label, value }) => [label, value])) };
}
