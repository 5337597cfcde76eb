import type { ClientPrice } from '../../quote';
import type { Design, LengthDisplay, QuoteDetails } from '../../types';
import type { PaperSize } from '../pdf';

/** It has no field for a cost or the markup, so the document cannot print one. */
export interface QuoteDocumentInput {
  projectName: string;
  design: Design;
  details: QuoteDetails;
  price: ClientPrice;
  currencyCode: string;
  locale: { languageTag: string; decimalSeparator: string };
  display: LengthDisplay;
  paperSize: PaperSize;
  date: Date;
}
