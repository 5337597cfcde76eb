import { Button, EmptyState, Screen, ScrollContent } from '@/components/ui';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** Replaces a project's screen when the project is deleted while it is open. */
export function MissingProject() {
  const navigation = useRootNavigation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="folder-open-outline"
          tone="neutral"
          title="This project is gone"
          message="It was deleted, here or on another of your devices."
        >
          <Button
            label="Back to projects"
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
