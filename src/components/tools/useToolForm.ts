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
  type ToolResult,
} from '@core/calculators';
import { getUnitSystem } from '@core/construction';

/** A calculator's input and result. It starts from the first of `presets`, or from its defaults. */
export function useToolForm<Input>(
  calculator: Calculator<Input>,
  presets: readonly PartPreset<Input>[],
) {
  const [unit, setUnit] = useState(useLengthDisplay().unit);
  const [presetIndex, setPresetIndex] = useState(0);
  const [editedInput, setEditedInput] = useState<Input | null>(null);
  const [parseErrors, setParseErrors] = useState<Record<string, ToolError>>({});
  const [previousResult, setPreviousResult] = useState<ToolResult | null>(null);
  const [resetCount, setResetCount] = useState(0);

  const preset = presets[presetIndex];
  const context = { unit, system: preset?.system ?? getUnitSystem(unit) };
  const input = editedInput ?? preset?.input ?? calculator.getDefaultInput(context.system);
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
    setEditedInput(nextInput);
  }

  function resetInput() {
    setEditedInput(null);
    setResetCount(resetCount + 1);
  }

  function selectPreset(index: number) {
    setPresetIndex(index);
    resetInput();
  }

  return {
    unit,
    input,
    presets,
    presetIndex,
    sections: calculator.getForm(input, context),
    error,
    /** During an error it keeps its layout without its numbers, so that the form does not move. */
    result: error && latestResult ? clearResultValues(latestResult) : latestResult,
    canReset: editedInput !== null || error !== null,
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
