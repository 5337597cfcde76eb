import { useMemo } from 'react';

import { useDraftActions } from '@/hooks/useDraft';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useProjects } from '@/hooks/useProjects';
import { useReadOnlyMessage } from '@/hooks/useReadOnlyMessage';
import { useRunSettings } from '@/hooks/useRunSettings';
import { useServices } from '@/stores/StoresProvider';
import {
  calculateQuote,
  createMoneyFormatter,
  createQuote,
  measureDesign,
  type QuoteCalculation,
} from '@core/quote';
import type { ProjectContent, Quote } from '@core/types';

export interface QuoteEditor extends QuoteCalculation {
  projectId: string;
  content: ProjectContent;
  /** A project without a quote shows a new one, which its first edit adds to the draft. */
  quote: Quote;
  isReadOnly: boolean;
  editQuote(update: (quote: Quote) => Quote): void;
  formatAmount(amountMinor: number): string;
}

function useNewQuote(): Quote {
  const { clock, locale } = useServices();
  const { projects } = useProjects();
  const { unit } = useLengthDisplay();
  const { settings } = useRunSettings();
  return useMemo(
    () =>
      createQuote({
        previousQuotes: projects.flatMap((project) => project.content.quote ?? []),
        deviceCurrencyCode: locale.currencyCode,
        unit,
        sheetSettings: settings,
        now: clock.now(),
      }),
    [projects, locale, unit, settings, clock],
  );
}

/** Returns null if the design is empty or cannot be built. */
export function useQuoteEditor(projectId: string, content: ProjectContent): QuoteEditor | null {
  const { clock, locale } = useServices();
  const { edit } = useDraftActions(projectId);
  const isReadOnly = useReadOnlyMessage(projectId) !== null;
  const newQuote = useNewQuote();
  const { schemaVersion, items, settings, quote = newQuote } = content;
  const { sheetSettings, currencyCode } = quote;
  const quantities = useMemo(
    () => measureDesign({ schemaVersion, items, settings }, sheetSettings),
    [schemaVersion, items, settings, sheetSettings],
  );
  const formatAmount = useMemo(
    () => createMoneyFormatter(currencyCode, locale.languageTag),
    [currencyCode, locale],
  );
  if (!quantities) return null;

  function editQuote(update: (quote: Quote) => Quote) {
    const editedAt = clock.now().toISOString();
    edit((latest) => ({ ...latest, quote: { ...update(latest.quote ?? newQuote), editedAt } }));
  }

  const calculation = calculateQuote(quantities, quote);
  return { ...calculation, projectId, content, quote, isReadOnly, editQuote, formatAmount };
}
