import isEqual from 'lodash/isEqual';
import { useEffect, useRef, useState } from 'react';

import { usePreviewValue } from '@/hooks/useCommittedDraft';
import { useDraftActions } from '@/hooks/useDraft';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useServices } from '@/stores/StoresProvider';
import { describeParamError, type ParamError } from '@core/catalog';
import { findItem, updateItem } from '@core/sceneEditor';
import type { ParamDef, PlanParams, SceneItem } from '@core/types';
import { normalizeMm } from '@core/units';

import {
  findLastValidValue,
  findValueError,
  getSliderStepMm,
  type ParamContext,
} from './paramLimits';
import { useCommitParamEdit } from './useCommitParamEdit';
import type { ItemIds } from './useEditedItem';

export interface ParamFieldProps extends ItemIds {
  context: ParamContext;
  paramDef: ParamDef;
  disabled: boolean;
}

/** Why a slider or stepper stopped. It is shown for as long as the item has these `params`. */
interface Refusal {
  error: ParamError;
  params: PlanParams;
}

/** The value of one param, and the ways to change it. None of them applies an invalid value. */
export function useParamField({ projectId, itemId, context, paramDef }: ParamFieldProps) {
  const { key } = paramDef;
  const { unit } = useLengthDisplay();
  const { haptics } = useServices();
  const { preview, cancelPreview, getContent } = useDraftActions(projectId);
  const commitParamEdit = useCommitParamEdit({ projectId, itemId });
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  // A slider that unmounts during a drag never commits, and its preview would stay on screen.
  const isDragging = useRef(false);
  useEffect(
    () => () => {
      if (isDragging.current) cancelPreview();
    },
    [cancelPreview],
  );

  const previewValue = usePreviewValue(
    projectId,
    (content) => findItem(content, itemId)?.params[key],
  );
  const value = previewValue ?? context.params[key] ?? paramDef.default;
  const isRefusalCurrent = isEqual(refusal?.params, { ...context.params, [key]: value });
  const stepMm = getSliderStepMm(key, unit);

  const createUpdate = (newValue: number) => (item: SceneItem) => ({
    ...item,
    params: { ...item.params, [key]: newValue },
  });

  /** Reads the store, because several fields can commit between two renders. */
  function getCurrentContext(): ParamContext {
    const content = getContent();
    const item = content && findItem(content, itemId);
    if (!item) return context;
    return { ...context, params: item.params, construction: content.settings.construction };
  }

  function recordRefusal(error: ParamError | undefined, keptValue: number) {
    if (error && !isRefusalCurrent) haptics.playFeedback('error');
    setRefusal(error ? { error, params: { ...context.params, [key]: keptValue } } : null);
  }

  function limitSliderValue(sliderValue: number): number {
    const current = getCurrentContext();
    const requested = normalizeMm(sliderValue);
    const error = findValueError(current, key, requested);
    const accepted = error ? findLastValidValue(current, key, requested, stepMm) : requested;
    recordRefusal(error, accepted);
    return accepted;
  }

  return {
    value,
    stepMm,
    limitMessage: refusal && isRefusalCurrent ? describeParamError(refusal.error, unit) : null,

    previewSliderValue(sliderValue: number) {
      isDragging.current = true;
      const accepted = limitSliderValue(sliderValue);
      preview((content) => updateItem(content, itemId, createUpdate(accepted)));
    },

    commitSliderValue(sliderValue: number) {
      isDragging.current = false;
      commitParamEdit(createUpdate(limitSliderValue(sliderValue)));
    },

    /** Returns why `typedValue` is refused, or null. */
    commitTypedValue(typedValue: number): string | null {
      setRefusal(null);
      const error = findValueError(getCurrentContext(), key, typedValue);
      if (error) return describeParamError(error, unit);
      commitParamEdit(createUpdate(typedValue));
      return null;
    },

    commitCount(count: number) {
      const error = findValueError(getCurrentContext(), key, count);
      recordRefusal(error, value);
      if (!error) commitParamEdit(createUpdate(count), { mergeKey: `${itemId}/${key}` });
    },
  };
}
