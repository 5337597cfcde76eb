import { useRef } from 'react';
import { View } from 'react-native';

import { ActionBar, Button, Notice } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { DraftCutList } from '@/hooks/useCutList';
import { isCutListComplete } from '@/hooks/useCutList';
import { useExport } from '@/hooks/useExport';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { useServices } from '@/stores/StoresProvider';
import { createCutListCsv } from '@core/reports';

interface CutListActionsProps {
  project: DraftCutList;
  onOptimize: () => void;
}

export function CutListActions({ project, onOptimize }: CutListActionsProps) {
  const { content, cutList } = project;
  const { unit } = useLengthDisplay();
  const { decimalSeparator } = useServices().locale;
  const hasIcons = !useWindowLayout().isNarrow;
  const anchorRef = useRef<View>(null);
  const exportFile = useExport();
  const csvExport = useAsyncAction(() =>
    exportFile({
      projectName: content.name,
      title: 'cut list',
      content: { format: 'csv', text: createCutListCsv(cutList, { unit, decimalSeparator }) },
      anchorRef,
    }),
  );
  const isComplete = isCutListComplete(project);

  return (
    <ActionBar header={csvExport.error && <Notice tone="danger" message={csvExport.error} />}>
      <View ref={anchorRef} collapsable={false}>
        <Button
          label="Export CSV"
          variant="secondary"
          icon={hasIcons ? 'document-text-outline' : undefined}
          busy={csvExport.isRunning}
          disabled={!isComplete}
          onPress={csvExport.run}
        />
      </View>
      <Button
        label="Optimize"
        icon={hasIcons ? 'cut-outline' : undefined}
        disabled={!isComplete || cutList.parts.length === 0}
        onPress={onOptimize}
      />
    </ActionBar>
  );
}
