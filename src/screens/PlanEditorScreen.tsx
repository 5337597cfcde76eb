import { MissingProject } from '@/components/app/MissingProject';
import { LeaveGuard } from '@/components/editor/draft/LeaveGuard';
import { UnsupportedProject } from '@/components/editor/draft/UnsupportedProject';
import { PlanEditor } from '@/components/editor/plan/PlanEditor';
import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import type { RootScreenProps } from '@/navigation/routes';
import { findPlanTemplate } from '@core/catalog';

export function PlanEditorScreen({ route }: RootScreenProps<'PlanEditor'>) {
  const { projectId } = route.params;
  const content = useCommittedDraft(projectId)?.content;
  if (!content) return <MissingProject />;

  const [item] = content.items;
  if (!item || !findPlanTemplate(item.templateId)) {
    return <UnsupportedProject name={content.name} />;
  }
  return (
    <>
      <PlanEditor key={projectId} projectId={projectId} itemId={item.id} content={content} />
      <LeaveGuard projectId={projectId} />
    </>
  );
}
