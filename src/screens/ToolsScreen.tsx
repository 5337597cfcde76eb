import { TOOL_GROUPS } from '@/components/tools/toolGroups';
import { ToolList } from '@/components/tools/ToolList';
import { Screen, ScreenHeader, ScrollContent } from '@/components/ui';

export function ToolsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Tools" />
      <ScrollContent>
        {TOOL_GROUPS.map((group) => (
          <ToolList key={group.title} {...group} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
