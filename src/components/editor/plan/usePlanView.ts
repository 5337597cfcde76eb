import xor from 'lodash/xor';
import { useMemo, useState } from 'react';

import { useFinishTyping } from '@/components/ui';
import { useBackButton } from '@/hooks/useBackButton';
import type { ProjectCutList } from '@/hooks/useCutList';
import { useWindowLayout } from '@/hooks/useWindowLayout';

import { listPanels } from './panelEntries';

/** What the sheet shows while no panel is selected. */
export type PlanMode = 'edit' | 'pieces' | 'assembly' | 'camera';

/** How the plan is being looked at. None of this is saved, and none of it changes the design. */
export function usePlanView({ design, cutList }: ProjectCutList) {
  const finishTyping = useFinishTyping();
  const { isNarrow } = useWindowLayout();
  const [mode, setMode] = useState<PlanMode>('edit');
  const [toggles, setToggles] = useState({
    // On the smallest phones, the labels would cover the model.
    showsDimensions: !isNarrow,
    isOpen: false,
    isExploded: false,
  });
  const [hiddenPanelIds, setHiddenPanelIds] = useState<string[]>([]);
  const [selectedPanelId, setSelectedPanelId] = useState<string | null>(null);
  const [stepIndex, setStepIndex] = useState(0);

  const model = design.items[0]?.model;
  const steps = model?.assemblySteps ?? [];
  const panels = useMemo(() => listPanels(cutList.parts), [cutList]);
  const selectedPanel = panels.find(({ id }) => id === selectedPanelId);

  /** Also ends typing, because the selection can replace the fields. */
  function selectPanel(panelId: string | null) {
    finishTyping();
    setSelectedPanelId(panelId);
  }

  function goBack() {
    if (selectedPanel) setSelectedPanelId(null);
    else setMode('edit');
  }
  useBackButton(selectedPanel !== undefined || mode !== 'edit', goBack);

  return {
    ...toggles,
    mode,
    parts: cutList.parts,
    panels,
    selectedPanel,
    hiddenPanelIds,
    hiddenPanels: panels.filter(({ id }) => hiddenPanelIds.includes(id)),
    canOpen: Boolean(model?.motions.length),
    steps,
    // An undo can remove steps.
    stepIndex: Math.min(stepIndex, steps.length - 1),
    setStepIndex,
    selectPanel,
    goBack,
    toggleMode(toggledMode: PlanMode) {
      selectPanel(null);
      setMode(mode === toggledMode ? 'edit' : toggledMode);
    },
    toggleSetting: (name: keyof typeof toggles) =>
      setToggles((current) => ({ ...current, [name]: !current[name] })),
    togglePanelVisibility: (panelId: string) => setHiddenPanelIds((ids) => xor(ids, [panelId])),
    showAllPanels: () => setHiddenPanelIds([]),
  };
}

export type PlanView = ReturnType<typeof usePlanView>;
