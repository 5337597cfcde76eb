import { useState } from 'react';

import { Button, Notice, SwitchRow } from '@/components/ui';

import type { MenuPageProps } from './menuPage';
import { useProjectExport } from './useProjectExport';

/** Shown only for a project that has a quote. */
export function ExportPage({ project, onClose }: MenuPageProps) {
  const [includeQuote, setIncludeQuote] = useState(false);
  const projectExport = useProjectExport(project.content, onClose);
  return (
    <>
      <SwitchRow
        title="Include prices"
        subtitle="Anyone who gets the file can then read your costs and your quote."
        flush
        value={includeQuote}
        onChange={setIncludeQuote}
      />
      {projectExport.error && <Notice tone="danger" message={projectExport.error} />}
      <Button
        label="Export"
        icon="share-outline"
        busy={projectExport.isRunning}
        onPress={() => projectExport.run({ includeQuote })}
      />
    </>
  );
}
