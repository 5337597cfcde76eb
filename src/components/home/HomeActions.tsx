import { Notice } from '@/components/ui';
import { useAccessGate } from '@/hooks/useAccess';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useStartRoom } from '@/hooks/useStartRoom';

import { ActionTiles, type TileAction } from './ActionTiles';
import { useImportProject } from './useImportProject';

/** The ways to start a project. */
export function HomeActions() {
  const navigation = useRootNavigation();
  const startRoom = useStartRoom();
  const runWithAccess = useAccessGate();
  const projectImport = useAsyncAction(useImportProject());
  const actions: TileAction[] = [
    {
      label: 'From catalog',
      description: 'Start with a plan',
      icon: 'add',
      tone: 'accent',
      onPress: () => navigation.navigate('Tabs', { screen: 'Catalog' }),
    },
    {
      label: 'Build a room',
      description: 'Combine plans',
      icon: 'cube',
      tone: 'warning',
      onPress: startRoom,
    },
    {
      label: 'Import',
      description: 'Open a project file',
      icon: 'download-outline',
      tone: 'violet',
      onPress: () => runWithAccess({ kind: 'importProject' }, projectImport.run),
      disabled: projectImport.isRunning,
    },
  ];
  return (
    <>
      <ActionTiles actions={actions} />
      {projectImport.error && (
        <Notice
          tone="danger"
          title="Nothing was imported"
          message={projectImport.error}
          action={{ label: 'Dismiss', onPress: projectImport.clearError }}
        />
      )}
    </>
  );
}
