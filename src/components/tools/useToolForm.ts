import omit from 'lodash/omit';
import { useCallback, useState } from 'react';

import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import {
  clearResultValues,
  createToolError,
  runCalculator,
  type Calculator,
  type PartPreset,
  type ToolError,
  type ToolId,
  type ToolResult,
} from '@core/calculators';
import { getUnitSystem } from '@core/construction';

import { useRememberedInput } from './useRememberedInput';

/** A calculator's input and result. It starts from the first of `presets`, or from its defaults. */
export function useToolForm<Input>(
  toolId: ToolId,
  calculator: Calculator<Input>,
  presets: readonly PartPreset<Input>[],
) {
  const [unit, setUnit] = useState(useLengthDisplay().unit);
  const [presetIndex, setPresetIndex] = useState(0);
  const [parseErrors, setParseErrors] = useState<Record<string, ToolError>>({});
  const [previousResult, setPreviousResult] = useState<ToolResult | null>(null);
  const [resetCount, setResetCount] = useState(0);

  const preset = presets[presetIndex];
  const context = { unit, system: preset?.system ?? getUnitSystem(unit) };
  const { input, isLoaded, isEdited, setInput, clearEdits, clearHardware } = useRememberedInput({
    toolId,
    calculator,
    initialInput: preset?.input ?? calculator.getDefaultInput(context.system),
    isForPart: preset !== undefined,
  });
  const outcome = runCalculator(calculator, input, context);
  const error = Object.values(parseErrors)[0] ?? (outcome.ok ? null : outcome);
  const latestResult = outcome.ok ? outcome : previousResult;

  const setParseError = useCallback((fieldKey: string, message: string | null) => {
    setParseErrors((errors) => {
      if (message !== null) return { ...errors, [fieldKey]: createToolError(fieldKey, message) };
      return fieldKey in errors ? omit(errors, fieldKey) : errors;
    });
  }, []);

  function updateInput(nextInput: Input) {
    setPreviousResult(latestResult);
    setInput(nextInput);
  }

  function selectPreset(index: number) {
    setPresetIndex(index);
    clearEdits();
    setResetCount(resetCount + 1);
  }

  function resetInput() {
    selectPreset(presetIndex);
    clearHardware();
  }

  return {
    isLoaded,
    unit,
    input,
    presets,
    presetIndex,
    sections: calculator.getForm(input, context),
    error,
    /** During an error it keeps its layout without its numbers, so that the form does not move. */
    result: error && latestResult ? clearResultValues(latestResult) : latestResult,
    canReset: isEdited || error !== null,
    /** A key for the fields, so that a reset also discards their unparsed text. */
    resetCount,
    setUnit,
    setParseError,
    updateInput,
    resetInput,
    selectPreset,
  };
}

export type ToolFormState<Input> = ReturnType<typeof useToolForm<Input>>;
