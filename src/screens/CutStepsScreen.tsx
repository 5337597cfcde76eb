import { CurrentRunGuard } from '@/components/sheets/CurrentRunGuard';
import { CutSteps } from '@/components/sheets/steps/CutSteps';
import type { RootScreenProps } from '@/navigation/routes';

export function CutStepsScreen({ route }: RootScreenProps<'CutSteps'>) {
  const { projectId } = route.params;
  return (
    <CurrentRunGuard projectId={projectId} title="Cut steps">
      {(run, cutList) => <CutSteps projectId={projectId} run={run} cutList={cutList} />}
    </CurrentRunGuard>
  );
}
