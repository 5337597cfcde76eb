import type { ReactNode } from 'react';

import { PartTile } from '@/components/cutList/PartTile';
import { Button, ButtonRow } from '@/components/ui';
import { formatCount } from '@core/cutList';
import type { AssemblyStep } from '@core/types';

import { AssemblyNavigation, AssemblyStepDetails, AssemblyStepList } from './AssemblyStepper';
import { PanelDetails } from './PanelDetails';
import type { PanelEntry } from './panelEntries';
import { PanelList } from './PanelList';
import type { PlanView } from './usePlanView';
import type { PaneSlots } from '../layout/PaneBody';
import { PaneTitle } from '../layout/PaneTitle';

/** Without a `footer`, the editor keeps its own. */
type InspectorSlots = Omit<PaneSlots, 'footer'> & Partial<PaneSlots>;

interface InspectorOptions {
  view: PlanView;
  viewPicker: ReactNode;
  cameraControls: ReactNode;
  onOpenPart: (partId: string) => void;
}

function getSelectionSlots(
  { id, name, part }: PanelEntry,
  { view, onOpenPart }: InspectorOptions,
): InspectorSlots {
  const isHidden = view.hiddenPanelIds.includes(id);

  function toggleVisibility() {
    view.togglePanelVisibility(id);
    view.goBack();
  }

  return {
    contentKey: id,
    paneHeader: <PaneTitle title={name} leading={<PartTile part={part} />} onClose={view.goBack} />,
    children: <PanelDetails part={part} />,
    footer: (
      <ButtonRow>
        <Button label="Edit bands" variant="secondary" onPress={() => onOpenPart(part.id)} />
        <Button
          label={isHidden ? 'Show' : 'Hide'}
          icon={isHidden ? 'eye-outline' : 'eye-off-outline'}
          onPress={toggleVisibility}
        />
      </ButtonRow>
    ),
  };
}

function getPanelListSlots({ view }: InspectorOptions): InspectorSlots {
  const hiddenCount = view.hiddenPanels.length;
  const title = hiddenCount > 0 ? formatCount(hiddenCount, 'hidden piece') : 'No hidden pieces';
  return {
    contentKey: 'pieces',
    paneHeader: (
      <PaneTitle title={title} onClose={view.goBack}>
        {hiddenCount > 0 && (
          <Button label="Show all" variant="secondary" size="small" onPress={view.showAllPanels} />
        )}
      </PaneTitle>
    ),
    children: <PanelList view={view} />,
  };
}

function getAssemblySlots(step: AssemblyStep, { view }: InspectorOptions): InspectorSlots {
  return {
    contentKey: step.title,
    paneHeader: <PaneTitle title={step.title} onClose={view.goBack} />,
    children: (
      <>
        <AssemblyStepDetails step={step} parts={view.parts} />
        <AssemblyStepList view={view} />
      </>
    ),
    footer: <AssemblyNavigation view={view} />,
  };
}

function getCameraSlots({ view, viewPicker, cameraControls }: InspectorOptions): InspectorSlots {
  return {
    contentKey: 'camera',
    paneHeader: (
      <PaneTitle title="View" onClose={view.goBack}>
        {viewPicker}
      </PaneTitle>
    ),
    children: cameraControls,
  };
}

/** What replaces the editing controls for the current selection or mode, or null for nothing. */
export function getInspectorSlots(options: InspectorOptions): InspectorSlots | null {
  const { selectedPanel, mode, steps, stepIndex } = options.view;
  const step = steps[stepIndex];
  if (selectedPanel) return getSelectionSlots(selectedPanel, options);
  if (mode === 'pieces') return getPanelListSlots(options);
  if (mode === 'assembly' && step) return getAssemblySlots(step, options);
  return mode === 'camera' ? getCameraSlots(options) : null;
}
