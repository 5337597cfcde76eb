import { HARDWARE_KINDS, type Hardware } from '../types';
import { normalizeMm } from '../units';
import type { HardwareTotal } from './types';

function compareTotals(first: HardwareTotal, second: HardwareTotal): number {
  return (
    HARDWARE_KINDS.indexOf(first.kind) - HARDWARE_KINDS.indexOf(second.kind) ||
    (first.lengthMm ?? 0) - (second.lengthMm ?? 0)
  );
}

/** One total per label and size, ordered by kind and then by length. */
export function sumHardware(hardware: readonly Hardware[]): HardwareTotal[] {
  const totals = new Map<string, HardwareTotal>();
  for (const { kind, label, lengthMm, sectionMm, qty } of hardware) {
    const sizeMm = lengthMm === undefined ? [] : [lengthMm, ...(sectionMm ?? [])];
    const hardwareKey = [label, ...sizeMm.map(normalizeMm)].join(':');
    const previousQty = totals.get(hardwareKey)?.qty ?? 0;
    totals.set(hardwareKey, {
      hardwareKey,
      kind,
      label,
      lengthMm,
      sectionMm,
      qty: previousQty + qty,
    });
  }
  return [...totals.values()].sort(compareTotals);
}
