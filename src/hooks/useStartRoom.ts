import { createRoomProject } from '@core/sceneEditor';

import { useCreateDraft } from './useDraft';
import { useLengthDisplay } from './useLengthDisplay';
import { useRootNavigation } from './useRootNavigation';

/** Returns a function that opens Build with an empty, unsaved room. */
export function useStartRoom(): () => void {
  const navigation = useRootNavigation();
  const createDraft = useCreateDraft();
  const { unit } = useLengthDisplay();
  return () =>
    navigation.navigate('BuildEditor', { projectId: createDraft(createRoomProject(unit)) });
}
