import { Badge, ListGroup, ListRow, SectionHeader } from '@/components/ui';
import { useAccessGate, useIsPro } from '@/hooks/useAccess';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { RootParamList } from '@/navigation/routes';
import { toolDefinitions } from '@core/calculators';

import type { ToolEntry } from './toolGroups';

interface ToolListProps extends Pick<RootParamList['Tool'], 'source'> {
  title: string;
  entries: readonly ToolEntry[];
}

/** Rows that open tools. A Pro tool leads a Free user to the Paywall first. */
export function ToolList({ title, entries, source }: ToolListProps) {
  const navigation = useRootNavigation();
  const runWithAccess = useAccessGate();
  const isPro = useIsPro();
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {entries.map(({ toolId, icon, tone }) => {
          const { name, summary, isFree } = toolDefinitions[toolId];
          const openTool = () => navigation.navigate('Tool', { toolId, source });
          return (
            <ListRow
              key={toolId}
              title={name}
              subtitle={summary}
              icon={icon}
              tone={tone}
              trailing={!isFree && <Badge label="Pro" icon={isPro ? undefined : 'lock-closed'} />}
              onPress={() => runWithAccess({ kind: 'openTool', name, isFree }, openTool)}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
