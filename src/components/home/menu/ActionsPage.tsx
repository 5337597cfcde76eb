import { Notice } from '@/components/ui';
import { useAccessGate, useCanAccess } from '@/hooks/useAccess';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDescribeError } from '@/hooks/useDescribeError';
import { useProjectActions } from '@/hooks/useProjects';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useToast } from '@/hooks/useToast';

import { useProjectFlags } from '../useProjectFlags';
import type { MenuPageProps } from './menuPage';
import { MenuRow } from './MenuRow';
import { useProjectExport } from './useProjectExport';

export function ActionsPage({ project, onOpenPage, onClose }: MenuPageProps) {
  const { id, content, photoSource, readOnlyReason } = project;
  const navigation = useRootNavigation();
  const flags = useProjectFlags(project);
  const { duplicateProject } = useProjectActions();
  const showToast = useToast();
  const describeError = useDescribeError();
  const runWithAccess = useAccessGate();
  const saveRequest = { kind: 'saveProject', content } as const;
  const canSave = useCanAccess(saveRequest);
  const projectExport = useProjectExport(content, onClose);

  async function duplicateAndClose() {
    await duplicateProject(id);
    onClose();
    showToast('Project duplicated.');
  }

  const duplication = useAsyncAction(duplicateAndClose);
  const error = duplication.error ?? projectExport.error;

  /** The menu would cover the Paywall, so it closes, and a toast reports the outcome. */
  function duplicateAfterPurchase() {
    onClose();
    runWithAccess(saveRequest, () => {
      duplicateAndClose().catch((cause) => showToast(describeError(cause), 'danger'));
    });
  }

  function openScreen(routeName: 'Share' | 'Quote') {
    onClose();
    navigation.navigate(routeName, { projectId: id });
  }

  return (
    <>
      {flags.map(({ badge, explanation }) => (
        <Notice key={badge.label} tone={badge.tone} title={badge.label} message={explanation} />
      ))}
      {error && <Notice tone="danger" message={error} />}
      {/* This release may hold only part of a newer app's project, so it writes no copy of it. */}
      {readOnlyReason !== 'newerApp' && (
        <>
          <MenuRow
            title="Share with client"
            icon="paper-plane-outline"
            tone="success"
            onPress={() => openScreen('Share')}
          />
          <MenuRow
            title="Quote"
            icon="pricetag-outline"
            tone="success"
            onPress={() => openScreen('Quote')}
          />
          <MenuRow
            title="Duplicate"
            icon="copy-outline"
            busy={duplication.isRunning}
            onPress={canSave ? duplication.run : duplicateAfterPurchase}
          />
          {canSave && (
            <MenuRow title="Rename" icon="create-outline" onPress={() => onOpenPage('rename')} />
          )}
          <MenuRow
            title="Export"
            icon="share-outline"
            busy={projectExport.isRunning}
            onPress={() =>
              content.quote ? onOpenPage('export') : projectExport.run({ includeQuote: false })
            }
          />
        </>
      )}
      <MenuRow
        title={photoSource ? 'Change photo' : 'Add a photo'}
        icon="camera-outline"
        onPress={() => onOpenPage('photo')}
      />
      <MenuRow
        title="Delete"
        icon="trash-outline"
        tone="danger"
        onPress={() => onOpenPage('delete')}
      />
    </>
  );
}
