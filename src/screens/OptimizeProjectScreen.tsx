import { MissingProject } from '@/components/app/MissingProject';
import { OptimizeForm } from '@/components/optimize/OptimizeForm';
import { Screen, ScreenHeader } from '@/components/ui';
import { useCutList } from '@/hooks/useCutList';
import type { RootScreenProps } from '@/navigation/routes';
import { formatCount } from '@core/cutList';

export function OptimizeProjectScreen({ navigation, route }: RootScreenProps<'OptimizeProject'>) {
  const { projectId } = route.params;
  const project = useCutList(projectId);
  if (!project) return <MissingProject />;
  return (
    <Screen>
      <ScreenHeader
        title="Optimize"
        subtitle={`${project.content.name} · ${formatCount(project.cutList.panelCount, 'part')}`}
        onBack={navigation.goBack}
      />
      <OptimizeForm projectId={projectId} />
    </Screen>
  );
}
