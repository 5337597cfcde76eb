import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import type { SceneViewportHandle } from '@/components/viewport';
import { getProjectCutList } from '@/hooks/useCutList';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import type { ViewName } from '@core/drawing';
import type { ScenePick, SceneViewState } from '@core/scene';
import type { ProjectContent } from '@core/types';

import { getInspectorSlots } from './inspectorSlots';
import { getPanelIds } from './panelEntries';
import { PlanToolbar } from './PlanToolbar';
import { usePlanView } from './usePlanView';
import { ItemControls, ItemTabs, type ItemTab } from '../controls/ItemControls';
import { useDesignChecks } from '../controls/useDesignChecks';
import type { ItemIds } from '../controls/useEditedItem';
import { CutListFooter } from '../draft/CutListFooter';
import { DraftHeader } from '../draft/DraftHeader';
import { DraftNotices } from '../draft/DraftNotices';
import { HistoryButtons } from '../draft/HistoryButtons';
import { EditorLayout } from '../layout/EditorLayout';
import { usePaneLayout } from '../layout/usePaneLayout';
import { CameraControls } from '../view/CameraControls';
import { DraftViewport } from '../view/DraftViewport';
import { ViewPicker } from '../view/ViewPicker';

export function PlanEditor({ content, ...itemIds }: ItemIds & { content: ProjectContent }) {
  const { projectId } = itemIds;
  const navigation = useRootNavigation();
  const display = useLengthDisplay();
  const { isDesktop } = useWindowLayout();
  const { isLargeWindow } = usePaneLayout();
  const [viewport, setViewport] = useState<SceneViewportHandle | null>(null);
  const [viewName, setViewName] = useState<ViewName>('threeQuarter');
  const [tab, setTab] = useState<ItemTab>('size');

  const projectCutList = getProjectCutList(content);
  const view = usePlanView(projectCutList);
  const { checks } = useDesignChecks(itemIds, tab === 'checks');

  const { mode, panels, selectedPanel } = view;
  const selectedPanelIds = useMemo(() => {
    if (selectedPanel) return [selectedPanel.id];
    const faultyPartIds = checks.flatMap(({ partIds }) => partIds);
    return mode === 'edit' && tab === 'checks' ? getPanelIds(panels, faultyPartIds) : undefined;
  }, [selectedPanel, mode, tab, panels, checks]);

  const viewState: SceneViewState = {
    selectedPanelIds,
    hiddenPanelIds: view.hiddenPanelIds,
    assemblyStepIndex: mode === 'assembly' ? view.stepIndex : null,
    openAmount: view.isOpen ? 1 : 0,
    explodeAmount: view.isExploded ? 1 : 0,
  };

  function handleTap(pick: ScenePick | null) {
    // A tap that dismisses the keyboard selects nothing.
    view.selectPanel(Keyboard.isVisible() ? null : (pick?.panel?.id ?? null));
  }

  const viewPicker = <ViewPicker value={viewName} onChange={(name) => viewport?.setView(name)} />;
  const slots = getInspectorSlots({
    view,
    viewPicker: !isLargeWindow && viewPicker,
    cameraControls: <CameraControls viewport={viewport} />,
    onOpenPart: (partId) => navigation.navigate('PartDetail', { projectId, partId }),
  }) ?? {
    contentKey: tab,
    paneHeader: <ItemTabs {...itemIds} tab={tab} onChange={setTab} />,
    children: (
      <>
        <DraftNotices projectId={projectId} />
        <ItemControls {...itemIds} tab={tab} />
      </>
    ),
  };

  return (
    <EditorLayout
      renderViewport={(insets) => (
        <DraftViewport
          ref={setViewport}
          projectId={projectId}
          content={content}
          accessibilityLabel={`3D model of ${content.name}`}
          viewState={viewState}
          insets={insets}
          dimensions={view.showsDimensions ? display : null}
          onTap={handleTap}
          onViewChange={setViewName}
        />
      )}
      header={
        <DraftHeader projectId={projectId}>
          {isDesktop && <HistoryButtons projectId={projectId} />}
        </DraftHeader>
      }
      topControls={isLargeWindow && viewPicker}
      edgeControls={!isDesktop && <HistoryButtons projectId={projectId} vertical />}
      toolbar={<PlanToolbar view={view} onFit={() => viewport?.fitView()} />}
      footer={<CutListFooter projectId={projectId} cutList={projectCutList.cutList} />}
      {...slots}
    />
  );
}
