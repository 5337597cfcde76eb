import { createCutListSection } from './cutListSection';
import { listSheetParts, type ReportInput } from './reportInput';
import { createSheetSection } from './sheetSection';
import { createSummarySection } from './summarySection';
import { createFramedDocument, getBodyWidthPt, type PdfDocument } from '../pdf';

/** A summary with what to buy, the cut list, and a page per sheet. */
export function createWorkshopReport(input: ReportInput): PdfDocument {
  const { projectName, display, paperSize, date } = input;
  const widthPt = getBodyWidthPt(paperSize);
  const footnote = `Sizes in ${display.unit === 'in' ? 'inches' : display.unit}`;
  return createFramedDocument(
    { paperSize, projectName, documentName: 'Workshop report', date, footnote },
    [
      createSummarySection(input, widthPt),
      createCutListSection(input, widthPt),
      ...listSheetParts(input).map((sheetParts) =>
        createSheetSection(sheetParts, display.unit, widthPt),
      ),
    ],
  );
}
