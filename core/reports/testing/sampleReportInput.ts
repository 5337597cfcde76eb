import { createCutList } from '../../cutList';
import { generateDesign } from '../../project';
import { createQuickRun, getDefaultRunSettings } from '../../sheetLayout';
import type { ProjectContent, Unit } from '../../types';
import type { PaperSize } from '../pdf';
import type { ReportInput } from '../workshop/reportInput';

export function createReportInput(
  content: ProjectContent,
  unit: Unit = 'mm',
  paperSize: PaperSize = 'a4',
): ReportInput {
  const design = generateDesign(content);
  const cutList = createCutList(design, content.settings.construction);
  return {
    projectName: content.name,
    design,
    cutList,
    run: createQuickRun(cutList, getDefaultRunSettings(unit)),
    display: { unit, finePrecision: false },
    paperSize,
    date: new Date(2026, 2, 10),
  };
}
