import { Button, EmptyState, Screen, ScrollContent } from '@/components/ui';
import { useRootNavigation } from '@/hooks/useRootNavigation';

export function MissingPart({ projectId }: { projectId: string }) {
  const navigation = useRootNavigation();
  return (
    <Screen>
      <ScrollContent>
        <EmptyState
          icon="layers-outline"
          tone="neutral"
          title="This part is gone"
          message="The design has changed and no longer has it."
        >
          <Button
            label="Back to the cut list"
            onPress={() => navigation.popTo('CutList', { projectId })}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
