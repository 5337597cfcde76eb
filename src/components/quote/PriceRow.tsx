import { BandRoll } from '@/components/cutList/BandRoll';
import { HARDWARE_ICONS } from '@/components/cutList/HardwareList';
import { BoardSwatch } from '@/components/optimize/BoardSwatch';
import { IconTile } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useServices } from '@/stores/StoresProvider';
import {
  describeLine,
  describeQuantity,
  formatPriceInput,
  getCurrency,
  getLineHeading,
  parsePrice,
  priceUnitNames,
  setLinePrice,
  type QuoteLine,
} from '@core/quote';

import { AmountRow } from './AmountRow';
import type { QuoteEditor } from './useQuoteEditor';

function LinePicture({ line }: { line: QuoteLine }) {
  switch (line.kind) {
    case 'sheet':
      return <BoardSwatch board={line.board} />;
    case 'band':
      return <BandRoll finishId={line.edgeBand.finishId} />;
    case 'hardware':
      return <IconTile icon={HARDWARE_ICONS[line.hardwareKind]} />;
    case 'labour':
      return <IconTile icon="hammer-outline" tone="violet" />;
    case 'extra':
      return <IconTile icon="receipt-outline" tone="success" />;
  }
}

function describeMissingValue({ quantity, amountMinor, kind }: QuoteLine): string | null {
  if (amountMinor !== null) return null;
  if (quantity === null) return kind === 'sheet' ? 'Sheet count missing' : null;
  return 'Price missing';
}

interface PriceRowProps {
  editor: QuoteEditor;
  line: QuoteLine;
  /** Opens the rest of the line's settings. */
  onOpen?: () => void;
}

export function PriceRow({ editor, line, onOpen }: PriceRowProps) {
  const { unit } = useLengthDisplay();
  const { decimalSeparator } = useServices().locale;
  const { currencyCode } = editor.quote;
  const { kind, quantity, priceUnit, unitPriceMinor, amountMinor } = line;
  const label = describeLine(line, unit);

  function describeAmount(): string | undefined {
    if (kind === 'extra') return editor.isReadOnly ? undefined : 'Rename or remove';
    if (line.kind === 'sheet' && quantity === null) {
      return line.staleSheetCount === null ? "A part doesn't fit" : 'Check the count';
    }
    if (quantity === null) return undefined;
    const quantityText = describeQuantity(quantity, priceUnit, decimalSeparator);
    return amountMinor === null
      ? quantityText
      : `${quantityText} · ${editor.formatAmount(amountMinor)}`;
  }

  return (
    <AmountRow
      // Discards typed text with its currency, so that it is never parsed in another one.
      key={currencyCode}
      {...getLineHeading(line, unit)}
      label={label}
      detail={describeAmount()}
      warning={describeMissingValue(line)}
      leading={<LinePicture line={line} />}
      action={onOpen && { label: `Change ${label}`, onPress: onOpen }}
      text={
        unitPriceMinor === null
          ? ''
          : formatPriceInput(unitPriceMinor, currencyCode, decimalSeparator)
      }
      suffix={getCurrency(currencyCode).sign}
      unitName={kind === 'extra' ? undefined : priceUnitNames[priceUnit]}
      disabled={editor.isReadOnly}
      parseText={(text) => parsePrice(text, currencyCode, decimalSeparator)}
      onChange={(priceMinor) => editor.editQuote((quote) => setLinePrice(quote, line, priceMinor))}
    />
  );
}
