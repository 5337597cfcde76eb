import type { ReactNode } from 'react';

import { ListGroup, SectionHeader } from '@/components/ui';
import { countMissingAmounts, sumLineAmounts, type QuoteLine } from '@core/quote';

import type { QuoteEditor } from './useQuoteEditor';

export const SECTION_TITLES: Record<QuoteLine['kind'], string> = {
  sheet: 'Sheets',
  band: 'Edge band',
  hardware: 'Hardware',
  labour: 'Labour',
  extra: 'Extras',
};

/** "€152.40", "2 missing", or undefined when the quote has no line of `kind`. */
export function describeSubtotal(editor: QuoteEditor, kind: QuoteLine['kind']): string | undefined {
  const lines = editor.lines.filter((line) => line.kind === kind);
  if (lines.length === 0) return undefined;
  const amountMinor = sumLineAmounts(lines);
  return amountMinor === null
    ? `${countMissingAmounts(lines)} missing`
    : editor.formatAmount(amountMinor);
}

interface CostSectionProps {
  editor: QuoteEditor;
  kind: QuoteLine['kind'];
  /** Between the heading and the rows. */
  notices?: ReactNode;
  children: ReactNode;
}

export function CostSection({ editor, kind, notices, children }: CostSectionProps) {
  return (
    <>
      <SectionHeader title={SECTION_TITLES[kind]} detail={describeSubtotal(editor, kind)} />
      {notices}
      <ListGroup padded>{children}</ListGroup>
    </>
  );
}
