import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { useState } from 'react';
import * as z from 'zod';

import { usePersistedValue } from '@/hooks/usePersistedValue';
import type { Calculator, ToolId } from '@core/calculators';

const valuesSchema = z.record(z.string(), z.unknown()).nullable();

interface RememberedInputOptions<Input> {
  toolId: ToolId;
  calculator: Calculator<Input>;
  initialInput: Input;
  /** A part's sizes come from its design, so only the hardware figures are remembered for it. */
  isForPart: boolean;
}

/** `initialInput` with the maker's edits, which are stored on this device. */
export function useRememberedInput<Input>(options: RememberedInputOptions<Input>) {
  const { toolId, calculator, initialInput, isForPart } = options;
  const definition = { schema: valuesSchema, initialValue: null };
  const storedInput = usePersistedValue({ ...definition, key: `tools/${toolId}/input` });
  const storedHardware = usePersistedValue({ ...definition, key: `tools/${toolId}/hardware` });
  const [partInput, setPartInput] = useState<Input | null>(null);

  const editedInput = isForPart ? partInput : storedInput.value;
  const input: Input = { ...initialInput, ...editedInput, ...storedHardware.value };

  function setEditedInput(nextInput: Input | null) {
    if (isForPart) setPartInput(nextInput);
    else void storedInput.updateValue(() => valuesSchema.parse(nextInput));
  }

  function pickHardware(source: Input) {
    return valuesSchema.parse(pick(source, calculator.hardwareKeys ?? []));
  }

  return {
    input,
    isLoaded: storedInput.isLoaded && storedHardware.isLoaded,
    isEdited: editedInput !== null || storedHardware.value !== null,
    setInput(nextInput: Input) {
      setEditedInput(nextInput);
      const hardware = pickHardware(nextInput);
      if (!isEqual(hardware, pickHardware(input))) void storedHardware.updateValue(() => hardware);
    },
    clearEdits: () => setEditedInput(null),
    clearHardware: () => void storedHardware.updateValue(() => null),
  };
}
