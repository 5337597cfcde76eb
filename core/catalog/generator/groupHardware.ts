import { HARDWARE_TYPES, type HardwareTypeId } from './hardwareTypes';
import type { HardwareUse } from './modelDraft';
import type { Hardware } from '../../types';

/** Sums `uses` into one line per hardware type and length. */
export function groupHardware(uses: readonly HardwareUse[], itemId: string): Hardware[] {
  const totals = new Map<HardwareTypeId, Map<number | undefined, number>>();
  for (const { typeId, lengthMm, qty } of uses) {
    const qtyByLength = totals.get(typeId) ?? new Map<number | undefined, number>();
    qtyByLength.set(lengthMm, (qtyByLength.get(lengthMm) ?? 0) + qty);
    totals.set(typeId, qtyByLength);
  }

  const lines: Hardware[] = [];
  for (const { id, kind, label } of HARDWARE_TYPES) {
    totals.get(id)?.forEach((qty, lengthMm) => {
      const line = { itemId, kind, label, qty };
      lines.push(lengthMm === undefined ? line : { ...line, lengthMm });
    });
  }
  return lines;
}
