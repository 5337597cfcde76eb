import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useServices } from '@/stores/StoresProvider';
import { findSuggestions, type OptimizeRun, type Suggestion } from '@core/sheetLayout';
import type { ProjectContent } from '@core/types';

/** Searches, while the screen is in front, for reductions that save a sheet. Empty until done. */
export function useSuggestions(content: ProjectContent, run: OptimizeRun): Suggestion[] {
  const { unit } = useLengthDisplay();
  const { scheduler, crashReporter } = useServices();
  const isFocused = useIsFocused();
  const query = useMemo(() => ({ content, run, unit }), [content, run, unit]);
  const [result, setResult] = useState<{ query: typeof query; suggestions: Suggestion[] }>();
  const isDone = result?.query === query;

  useEffect(() => {
    if (isDone || !isFocused) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    findSuggestions(query.content, query.run, query.unit, { ...scheduler, signal })
      .then((suggestions) => {
        if (!signal.aborted) setResult({ query, suggestions });
      })
      .catch(crashReporter.recordError);
    return () => controller.abort();
  }, [query, isDone, isFocused, scheduler, crashReporter]);

  return isDone ? result.suggestions : [];
}
