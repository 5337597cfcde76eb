import { Button, EmptyState, Screen, ScreenHeader, ScrollContent } from '@/components/ui';
import { useAccessGate } from '@/hooks/useAccess';
import { useRootNavigation } from '@/hooks/useRootNavigation';

/** Replaces a Pro tool that is open when the subscription ends. */
export function LockedTool({ name }: { name: string }) {
  const navigation = useRootNavigation();
  const runWithAccess = useAccessGate();
  return (
    <Screen>
      <ScreenHeader title={name} onBack={navigation.goBack} />
      <ScrollContent>
        <EmptyState
          icon="lock-closed-outline"
          title="This tool is part of Pro"
          message="Pro unlocks every workshop tool."
        >
          <Button
            label="See Pro"
            onPress={() => runWithAccess({ kind: 'openTool', name, isFree: false })}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
