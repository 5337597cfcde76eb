export * from './createCutListCsv';
export type { PdfDocument } from './pdf';
export { getDefaultPaperSize, PAPER_SIZES, type PaperSize } from './pdf';
export { createQuoteDocument } from './quote/createQuoteDocument';
export { createPartLabels, LABELS_PER_PAGE } from './workshop/createPartLabels';
export { createWorkshopReport } from './workshop/createWorkshopReport';
