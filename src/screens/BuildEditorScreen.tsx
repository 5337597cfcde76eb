import { MissingProject } from '@/components/app/MissingProject';
import { BuildEditor } from '@/components/build/BuildEditor';
import { LeaveGuard } from '@/components/editor/draft/LeaveGuard';
import { UnsupportedProject } from '@/components/editor/draft/UnsupportedProject';
import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import type { RootScreenProps } from '@/navigation/routes';
import { SCHEMA_VERSION } from '@core/project';

export function BuildEditorScreen({ route }: RootScreenProps<'BuildEditor'>) {
  const { projectId } = route.params;
  const content = useCommittedDraft(projectId)?.content;
  if (!content) return <MissingProject />;
  if (content.schemaVersion > SCHEMA_VERSION) return <UnsupportedProject name={content.name} />;
  return (
    <>
      <BuildEditor key={projectId} projectId={projectId} content={content} />
      <LeaveGuard projectId={projectId} />
    </>
  );
}
