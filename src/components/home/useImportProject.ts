import { usePreferences } from '@/hooks/usePreferences';
import { useProjectActions } from '@/hooks/useProjects';
import { useToast } from '@/hooks/useToast';
import { UserFacingError } from '@/services/userFacingError';
import { useServices } from '@/stores/StoresProvider';
import { describeImportError, importProjectFile } from '@core/projectFile';

/**
 * Returns a function that asks for a project file and saves it as a new project. It rejects with a
 * `UserFacingError`.
 */
export function useImportProject(): () => Promise<void> {
  const { pickers, createId, haptics } = useServices();
  const { unit } = usePreferences();
  const { addProject } = useProjectActions();
  const showToast = useToast();

  async function readPickedFile() {
    try {
      const file = await pickers.pickFile();
      return file && (await importProjectFile(file, createId));
    } catch (cause) {
      throw new UserFacingError("Couldn't open this file. Save it to this device and try again.", {
        cause,
      });
    }
  }

  return async () => {
    const result = await readPickedFile();
    if (!result) return;
    if (!result.ok) throw new UserFacingError(describeImportError(result.error, unit));
    await addProject(result.content);
    haptics.playFeedback('success');
    showToast(`Imported “${result.content.name}”.`);
  };
}
