import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useExport } from '@/hooks/useExport';
import { serializeProjectFile } from '@core/projectFile';
import type { ProjectContent } from '@core/types';

/** Saves and shares the project file. `onExported` is called after the share sheet has closed. */
export function useProjectExport(content: ProjectContent, onExported: () => void) {
  const exportFile = useExport();
  return useAsyncAction(async (options: { includeQuote: boolean }) => {
    const text = serializeProjectFile(content, options);
    await exportFile({ projectName: content.name, content: { format: 'json', text } });
    onExported();
  });
}
