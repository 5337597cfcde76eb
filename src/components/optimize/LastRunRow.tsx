import { ListGroup, ListRow } from '@/components/ui';
import { useCutProgress } from '@/hooks/useCutProgress';
import { useLastRun } from '@/hooks/useLastRun';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { formatCount } from '@core/cutList';
import { formatWastePct } from '@core/sheetLayout';

/** Leads to the project's last run, if it has one. */
export function LastRunRow({ projectId }: { projectId: string }) {
  const navigation = useRootNavigation();
  const { run, isCurrent } = useLastRun(projectId);
  const { stepIndex } = useCutProgress(projectId);
  if (!run) return null;

  const subtitleParts = [
    formatCount(run.sheetCount, 'sheet'),
    `${formatWastePct(run.wastePct)} waste`,
  ];
  if (stepIndex > 0) subtitleParts.push(`${formatCount(stepIndex, 'cut')} made`);
  return (
    <ListGroup>
      <ListRow
        title="Last layout"
        subtitle={isCurrent ? subtitleParts.join(' · ') : 'Out of date: the parts have changed'}
        icon={isCurrent ? 'layers-outline' : 'warning-outline'}
        tone={isCurrent ? 'success' : 'warning'}
        onPress={() => navigation.navigate('SheetLayout', { projectId }, { pop: true })}
      />
    </ListGroup>
  );
}
