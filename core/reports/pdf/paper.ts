export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

/** In PostScript points. */
export interface PdfPage {
  widthPt: number;
  heightPt: number;
  marginPt: number;
}

export const POINTS_PER_INCH = 72;

const PAPER_DIMENSIONS: Record<PaperSize, Omit<PdfPage, 'marginPt'>> = {
  a4: { widthPt: 595, heightPt: 842 },
  letter: { widthPt: 612, heightPt: 792 },
};

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** iOS adds a blank page after content that fills the printable height exactly. */
const UNUSED_HEIGHT_PT = 8;

export function getDefaultPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}

export function getPdfPage(paperSize: PaperSize, marginPt: number): PdfPage {
  return { ...PAPER_DIMENSIONS[paperSize], marginPt };
}

/** The area inside the margins that a page may draw in. */
export function getDrawableSize({ widthPt, heightPt, marginPt }: PdfPage) {
  return { widthPt: widthPt - 2 * marginPt, heightPt: heightPt - 2 * marginPt - UNUSED_HEIGHT_PT };
}
