import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, ModalSheet, OptionCard } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getProjectCutList } from '@/hooks/useCutList';
import { useExport } from '@/hooks/useExport';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useServices } from '@/stores/StoresProvider';
import { getUnitSystem, type MeasurementSystem } from '@core/construction';
import { formatCount } from '@core/cutList';
import {
  createPartLabels,
  createWorkshopReport,
  LABELS_PER_PAGE,
  type PaperSize,
} from '@core/reports';
import type { OptimizeRun } from '@core/sheetLayout';
import { spacing } from '@core/theme';
import type { ProjectContent } from '@core/types';

import { ExportFooter } from './ExportFooter';
import { PaperSizeControl, usePaperSize } from './PaperSizeControl';

/** Letter labels are sold by their inch size in every region. */
const LABEL_SIZES: Record<PaperSize, Record<MeasurementSystem, string>> = {
  a4: { metric: '99.1 × 38.1 mm', inch: '3.9 × 1.5 in' },
  letter: { metric: '4 × 1 1/3 in', inch: '4 × 1 1/3 in' },
};

interface ExportPdfSheetProps {
  content: ProjectContent;
  /** Must be current for `content`. */
  run: OptimizeRun;
  onClose: () => void;
}

export function ExportPdfSheet({ content, run, onClose }: ExportPdfSheetProps) {
  const { clock, scheduler } = useServices();
  const display = useLengthDisplay();
  const paperSize = usePaperSize();
  const exportFile = useExport();
  const anchorRef = useRef<View>(null);
  const [title, setTitle] = useState<'report' | 'labels'>('report');
  const { design, cutList } = getProjectCutList(content);

  const pdfExport = useAsyncAction(async () => {
    // Lets the spinner render before a large document blocks the thread.
    await scheduler.yieldToEventLoop();
    const projectName = content.name;
    const input = { projectName, design, cutList, run, display, paperSize, date: clock.now() };
    const pdf =
      title === 'report'
        ? await createWorkshopReport(input, scheduler.yieldToEventLoop)
        : createPartLabels(input);
    await exportFile({ projectName, title, content: { format: 'pdf', ...pdf }, anchorRef });
    onClose();
  });

  return (
    <ModalSheet
      title="Export PDF"
      subtitle={content.name}
      onClose={onClose}
      footer={<ExportFooter action={pdfExport} anchorRef={anchorRef} />}
    >
      <View role="radiogroup" aria-label="Document" style={styles.options}>
        <OptionCard
          title="Workshop report"
          subtitle={`What to buy, the cut list and ${formatCount(run.sheetCount, 'sheet layout')}`}
          leading={<IconTile icon="document-text-outline" />}
          checked={title === 'report'}
          onPress={() => setTitle('report')}
        />
        <OptionCard
          title="Part labels"
          subtitle={`${formatCount(cutList.panelCount, 'label')} of ${LABEL_SIZES[paperSize][getUnitSystem(display.unit)]}, ${LABELS_PER_PAGE} a page`}
          leading={<IconTile icon="pricetags-outline" tone="violet" />}
          checked={title === 'labels'}
          onPress={() => setTitle('labels')}
        />
      </View>
      <PaperSizeControl />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
