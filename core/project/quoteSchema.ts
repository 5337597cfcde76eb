import * as z from 'zod';

import { PRICED_LENGTH_UNITS, type Quote } from '../types';
import { MAX_NAME_LENGTH, MAX_SCENE_LENGTH_MM } from './limits';
import { limitKeyCount } from './recordSchema';
import { createTextSchema, nameSchema } from './textSchema';

export const MAX_PRICE_MINOR = 999_999_999_999;
export const MAX_QUOTE_QUANTITY = 100_000;
export const MAX_MARKUP_PCT = 1000;
export const MAX_TAX_PCT = 100;
export const MAX_EXTRA_LINE_COUNT = 50;
const MAX_CONTACT_DETAILS_LENGTH = 300;
const MAX_TERMS_LENGTH = 2000;
/** Prices carry over from quote to quote, so this is far above what one design needs. */
const MAX_RECORD_KEY_COUNT = 10_000;

/** Printable ASCII. */
const keySchema = z.string().regex(/^[ -~]{1,120}$/);
const priceSchema = z.int().min(0).max(MAX_PRICE_MINOR);
const quantitySchema = z.number().min(0).max(MAX_QUOTE_QUANTITY);
const lengthSchema = z.number().min(0).max(MAX_SCENE_LENGTH_MM);
const sheetSizeSchema = z.object({ sheetLengthMm: lengthSchema, sheetWidthMm: lengthSchema });

function createRecordSchema<Schema extends z.ZodType>(valueSchema: Schema) {
  return limitKeyCount(z.record(keySchema, valueSchema), MAX_RECORD_KEY_COUNT);
}

export const quoteSchema = z.object({
  currencyCode: z.string().regex(/^[A-Z]{3}$/),
  lengthUnit: z.enum(PRICED_LENGTH_UNITS),
  unitPricesMinor: createRecordSchema(priceSchema),
  sheetSettings: z.object({
    sheetSize: sheetSizeSchema,
    boardSheetSizes: createRecordSchema(sheetSizeSchema),
    kerfMm: lengthSchema,
    trimMm: lengthSchema,
    grain: z.boolean(),
  }),
  sheetCountOverrides: createRecordSchema(
    z.object({ sheetCount: quantitySchema, fingerprint: keySchema }),
  ),
  labourHours: quantitySchema.nullable(),
  extraLines: z
    .array(z.object({ id: keySchema, name: nameSchema, amountMinor: priceSchema.nullable() }))
    .max(MAX_EXTRA_LINE_COUNT)
    .refine(
      (lines) => new Set(lines.map((line) => line.id)).size === lines.length,
      'extra line ids must be unique',
    ),
  markupPct: z.number().min(0).max(MAX_MARKUP_PCT),
  taxPct: z.number().min(0).max(MAX_TAX_PCT),
  showsTotalOnLink: z.boolean(),
  businessName: createTextSchema(MAX_NAME_LENGTH),
  contactDetails: createTextSchema(MAX_CONTACT_DETAILS_LENGTH),
  clientName: createTextSchema(MAX_NAME_LENGTH),
  terms: createTextSchema(MAX_TERMS_LENGTH),
  editedAt: z.iso.datetime(),
}) satisfies z.ZodType<Quote>;
