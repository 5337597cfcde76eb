import { useState } from 'react';

import { IconTile, Notice, SegmentedControl, type Option } from '@/components/ui';
import { useValidateFields } from '@/hooks/useValidateFields';
import { MAX_QUOTE_QUANTITY } from '@core/project';
import { hasPrices, type QuoteLine } from '@core/quote';
import type { PricedLengthUnit } from '@core/types';

import { CostSection } from './CostSection';
import { ExtraCosts } from './ExtraCosts';
import { FactorRow } from './FactorRow';
import { PriceRow } from './PriceRow';
import { SheetCosts } from './SheetCosts';
import type { QuoteEditor } from './useQuoteEditor';

const LENGTH_UNIT_OPTIONS: Option<PricedLengthUnit>[] = [
  { value: 'm', label: 'Per metre' },
  { value: 'ft', label: 'Per foot' },
];

/** Returns null unless the quote is new. */
function describeNewQuote({ content, quote, isReadOnly }: QuoteEditor): string | null {
  if (content.quote || isReadOnly) return null;
  return hasPrices(quote)
    ? 'These prices come from your earlier quotes. Check them, then add your hours.'
    : "Quantities come from the design. Enter what you pay, or 0 for what you don't charge.";
}

/** Every cost of the job, with its price field. */
export function CostList({ editor }: { editor: QuoteEditor }) {
  const { quote, lines, isReadOnly, editQuote } = editor;
  const validateFields = useValidateFields();
  // It outlasts the first edit, so that the fields do not move while the maker types.
  const [introduction] = useState(() => describeNewQuote(editor));
  const renderRows = (kind: QuoteLine['kind']) =>
    lines
      .filter((line) => line.kind === kind)
      .map((line) => <PriceRow key={line.key} editor={editor} line={line} />);
  const bandRows = renderRows('band');
  const hardwareRows = renderRows('hardware');

  function changeLengthUnit(lengthUnit: PricedLengthUnit) {
    if (validateFields()) editQuote((latest) => ({ ...latest, lengthUnit }));
  }

  return (
    <>
      {introduction && <Notice message={introduction} />}
      <SheetCosts editor={editor} />
      {bandRows.length > 0 && (
        <CostSection editor={editor} kind="band">
          {bandRows}
          <SegmentedControl
            label="Lengths are priced"
            options={LENGTH_UNIT_OPTIONS}
            value={quote.lengthUnit}
            disabled={isReadOnly}
            onChange={changeLengthUnit}
          />
        </CostSection>
      )}
      {hardwareRows.length > 0 && (
        <CostSection editor={editor} kind="hardware">
          {hardwareRows}
        </CostSection>
      )}
      <CostSection editor={editor} kind="labour">
        <FactorRow
          title="Hours of work"
          detail="Making and fitting"
          warning={quote.labourHours === null ? 'Hours missing' : null}
          leading={<IconTile icon="time-outline" tone="violet" />}
          value={quote.labourHours}
          max={MAX_QUOTE_QUANTITY}
          suffix="h"
          disabled={isReadOnly}
          onChange={(labourHours) => editQuote((latest) => ({ ...latest, labourHours }))}
        />
        {renderRows('labour')}
      </CostSection>
      <ExtraCosts editor={editor} />
    </>
  );
}
