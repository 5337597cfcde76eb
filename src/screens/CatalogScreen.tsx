import { Keyboard } from 'react-native';

import { PlanBrowser } from '@/components/catalog/PlanBrowser';
import { Screen, ScreenHeader } from '@/components/ui';
import { usePlanGate } from '@/hooks/useAccess';
import { useCreateDraft } from '@/hooks/useDraft';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import type { TabScreenProps } from '@/navigation/routes';
import { useServices } from '@/stores/StoresProvider';
import type { PlanTemplate } from '@core/catalog';
import { createPlanProject } from '@core/project';

export function CatalogScreen({ navigation }: TabScreenProps<'Catalog'>) {
  const { createId } = useServices();
  const { unit } = useLengthDisplay();
  const createDraft = useCreateDraft();
  const runWithPlan = usePlanGate();

  function openPlan(template: PlanTemplate) {
    Keyboard.dismiss();
    const projectId = createDraft(createPlanProject(template, { itemId: createId(), unit }));
    navigation.navigate('PlanEditor', { projectId });
  }

  return (
    <Screen>
      <PlanBrowser
        header={<ScreenHeader title="Catalog" width="grid" />}
        onSelect={(template) => runWithPlan(template, () => openPlan(template))}
      />
    </Screen>
  );
}
