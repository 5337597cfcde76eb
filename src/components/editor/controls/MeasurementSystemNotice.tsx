import { Notice } from '@/components/ui';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import { useToast } from '@/hooks/useToast';
import { convertConstructionSettings, getUnitSystem } from '@core/construction';
import type { ConstructionSettings } from '@core/types';

import { useCommitConstruction } from './useCommitConstruction';

interface MeasurementSystemNoticeProps {
  projectId: string;
  settings: ConstructionSettings;
}

/** The display unit never changes a part, so converting the project to its system is a choice. */
export function MeasurementSystemNotice({ projectId, settings }: MeasurementSystemNoticeProps) {
  const system = getUnitSystem(useLengthDisplay().unit);
  const commitConstruction = useCommitConstruction(projectId);
  const showToast = useToast();
  if (system === settings.measurementSystem) return null;

  function convertProject() {
    const refusal = commitConstruction(convertConstructionSettings(settings, system));
    if (refusal) showToast(refusal, 'danger');
  }

  return (
    <Notice
      message={`This project is sized for ${settings.measurementSystem} backs, bands and slides.`}
      action={{ label: `Use ${system} stock`, onPress: convertProject }}
    />
  );
}
