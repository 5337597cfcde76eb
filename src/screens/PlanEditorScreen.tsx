import { MissingProject } from '@/components/app/MissingProject';
import { ActionBar, Button, Screen, ScreenHeader } from '@/components/ui';
import { useDraft } from '@/hooks/useDraft';
import type { RootScreenProps } from '@/navigation/routes';

export function PlanEditorScreen({ route, navigation }: RootScreenProps<'PlanEditor'>) {
  const { projectId } = route.params;
  const draft = useDraft(projectId);
  if (!draft) return <MissingProject />;
  return (
    <Screen>
      <ScreenHeader title={draft.content.name} onBack={navigation.goBack} />
      <ActionBar>
        <Button label="Cut list" onPress={() => navigation.navigate('CutList', { projectId })} />
      </ActionBar>
    </Screen>
  );
}
