import { markup, type Markup } from './markup';
import { getDrawableSize, type PdfPage } from './paper';

/** The input of the phone's HTML-to-PDF printer. */
export interface PdfDocument {
  html: string;
  page: PdfPage;
}

/**
 * Each of `pages` is SVG content in points. One SVG per page leaves no page break and no CSS
 * background to the web view. `max-width` restores true size where a CSS point prints larger
 * than a PostScript point.
 */
export function createPdfDocument(title: string, page: PdfPage, pages: Markup[]): PdfDocument {
  const { widthPt, heightPt } = getDrawableSize(page);
  const sections = pages.map(
    (content) => markup`<section>
<svg width="${widthPt}pt" height="${heightPt}pt" viewBox="0 0 ${widthPt} ${heightPt}">${content}</svg>
</section>`,
  );
  const { source } = markup`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${title}</title>
<style>
@page { size: ${page.widthPt}pt ${page.heightPt}pt; margin: ${page.marginPt}pt; }
body { margin: 0; }
section + section { page-break-before: always; }
section > svg { display: block; max-width: 100%; height: auto; }
text { font-family: Roboto, Helvetica, Arial, sans-serif; text-rendering: geometricPrecision; }
</style>
</head>
<body>${sections}</body>
</html>`;
  return { html: source, page };
}
