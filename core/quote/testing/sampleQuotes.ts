import { getPlanTemplate } from '../../catalog';
import { createPlanProject } from '../../project';
import { getDefaultRunSettings } from '../../sheetLayout';
import type { ProjectContent, Quote } from '../../types';
import { createQuote } from '../createQuote';

/** A quote in euros without prices. */
export function createSampleQuote(changes: Partial<Quote> = {}): Quote {
  const quote = createQuote({
    previousQuotes: [],
    deviceCurrencyCode: 'EUR',
    unit: 'mm',
    sheetSettings: getDefaultRunSettings('mm'),
    now: new Date('2026-03-01T09:00:00Z'),
  });
  return { ...quote, ...changes };
}

/**
 * The total of `createQuotedCabinet()`, calculated independently:
 *
 *   sheets    1 x 62.50 + 1 x 71.00 + 1 x 18.90                                  152.40
 *   band      3.4 x 0.85 = 2.89; 2.8 x 1.37 = 3.836 -> 3.84                        6.73
 *   hardware  2 x 3.20 + 7.45 + 4 x 0.06 + 16 x 0.0349 (0.5584 -> 0.56) + 1.10    15.75
 *   labour    3.5 x 42.00                                                        147.00
 *   delivery                                                                      35.00
 *   costs                                                                        356.88
 *   markup    27.5% = 98.142 -> 98.14                                            455.02
 *   tax       19% = 86.4538 -> 86.45                                             541.47
 */
export const QUOTED_CABINET_TOTAL_MINOR = 54_147;

/** The default base cabinet with every price, and its total shown on the link. */
export function createQuotedCabinet(
  changes: Partial<Quote> = {},
): ProjectContent & { quote: Quote } {
  const content = createPlanProject(getPlanTemplate('base-cabinet'), { itemId: 'a', unit: 'mm' });
  const quote = createSampleQuote({
    unitPricesMinor: {
      'sheet:melamine:oak:18:2440x1220': 6250,
      'sheet:melamine:sage:18:2440x1220': 7100,
      'sheet:mdf:white:6:2440x1220': 1890,
      'band:oak:1:m': 85,
      'band:sage:2:m': 137,
      'hardware:Full-overlay hinges:each': 320,
      'hardware:Handles:each': 745,
      'hardware:Shelf pins:hundred': 600,
      'hardware:Carcass screws:hundred': 349,
      'hardware:Wall anchors:each': 110,
      'labour:hour': 4200,
    },
    labourHours: 3.5,
    extraLines: [{ id: 'delivery', name: 'Delivery', amountMinor: 3500 }],
    markupPct: 27.5,
    taxPct: 19,
    showsTotalOnLink: true,
    ...changes,
  });
  return { ...content, quote };
}
