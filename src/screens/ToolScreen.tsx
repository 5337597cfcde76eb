import { LockedTool } from '@/components/tools/LockedTool';
import { PartToolView } from '@/components/tools/PartToolView';
import { ToolView } from '@/components/tools/ToolView';
import { useCanAccess } from '@/hooks/useAccess';
import type { RootScreenProps } from '@/navigation/routes';
import { toolDefinitions } from '@core/calculators';

export function ToolScreen({ route }: RootScreenProps<'Tool'>) {
  const { toolId, source } = route.params;
  const { name, isFree } = toolDefinitions[toolId];
  const canOpen = useCanAccess({ kind: 'openTool', name, isFree });
  if (!canOpen) return <LockedTool name={name} />;
  if (source) return <PartToolView key={toolId} toolId={toolId} {...source} />;
  return <ToolView key={toolId} toolId={toolId} />;
}
