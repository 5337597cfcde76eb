export * from './createCutListCsv';
export type { PdfDocument } from './pdf';
export { getDefaultPaperSize, PAPER_SIZES, type PaperSize } from './pdf';
