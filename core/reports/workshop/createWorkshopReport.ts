import chunk from 'lodash/chunk';

import { createCutListSection } from './cutListSection';
import { listSheetParts, type ReportInput } from './reportInput';
import { createSheetSection } from './sheetSection';
import { createSummarySection } from './summarySection';
import { getUnitName } from '../../units';
import { createFramedDocument, getBodyWidthPt, type PdfDocument } from '../pdf';

const SHEETS_PER_TIME_SLICE = 10;

/** A summary with what to buy, the cut list, and a page per sheet. */
export async function createWorkshopReport(
  input: ReportInput,
  yieldToEventLoop: () => Promise<void> = () => Promise.resolve(),
): Promise<PdfDocument> {
  const { projectName, display, paperSize, date } = input;
  const widthPt = getBodyWidthPt(paperSize);
  const sections = [createSummarySection(input, widthPt)];
  await yieldToEventLoop();
  sections.push(createCutListSection(input, widthPt));
  for (const sheets of chunk(listSheetParts(input), SHEETS_PER_TIME_SLICE)) {
    await yieldToEventLoop();
    sections.push(...sheets.map((sheet) => createSheetSection(sheet, display.unit, widthPt)));
  }

  const footnote = `Sizes in ${getUnitName(display.unit)}`;
  const frame = { paperSize, projectName, documentName: 'Workshop report', date, footnote };
  return createFramedDocument(frame, sections);
}
