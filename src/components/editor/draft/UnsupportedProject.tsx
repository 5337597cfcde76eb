import { Button, EmptyState, Screen, ScreenHeader, ScrollContent } from '@/components/ui';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** Replaces the editor when this release has no model to show for the project. */
export function UnsupportedProject({ name }: { name: string }) {
  const navigation = useRootNavigation();
  return (
    <Screen>
      <ScreenHeader title={name} width="full" onBack={navigation.goBack} />
      <ScrollContent>
        <EmptyState
          icon="cloud-download-outline"
          title="Update to open this project"
          message="It uses a plan that this version of Kerfbench doesn't have. The project is safe, and opens once you update the app."
        >
          <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
