import { SaveButton } from '@/components/editor/draft/SaveButton';
import { ActionBar, Button, Notice } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/stores/StoresProvider';
import { getShareUrl } from '@core/share';

import { useShareLinkActions } from './useShareLinks';
import { useShareState } from './useShareState';

interface ShareActionBarProps {
  projectId: string;
  projectName: string;
  disabled: boolean;
}

/** The next step toward the client: save, push and create the link, then send it. */
export function ShareActionBar({ projectId, projectName, disabled }: ShareActionBarProps) {
  const { api, linkSharing } = useServices();
  const { liveLink, match, hasLocalChanges } = useShareState(projectId);
  const { publishProject } = useShareLinkActions();
  const showToast = useToast();
  const publishing = useAsyncAction(() => publishProject(projectId));
  const isPublished = liveLink !== undefined && !hasLocalChanges;

  function sendLink(token: string) {
    linkSharing
      .sendLink({
        url: getShareUrl(api.baseUrl, token),
        subject: `${projectName}: design for your approval`,
        introduction: `Here is the design for “${projectName}”. See it in 3D, then approve it or ask for changes:`,
      })
      .catch(() => showToast("Couldn't open sharing. Copy the link instead.", 'danger'));
  }

  function renderButton() {
    if (match === 'unsaved') {
      return (
        <SaveButton
          projectId={projectId}
          label={liveLink ? 'Save and update link' : 'Save and create link'}
          disabled={disabled}
          onSaved={publishing.run}
        />
      );
    }
    if (!isPublished || publishing.isRunning) {
      return (
        <Button
          label={liveLink ? 'Update link' : 'Create link'}
          icon="link"
          busy={publishing.isRunning}
          disabled={disabled}
          onPress={publishing.run}
        />
      );
    }
    return (
      <Button
        label="Send link"
        icon="share-outline"
        disabled={disabled}
        onPress={() => sendLink(liveLink.token)}
      />
    );
  }

  // A later sync can finish what a failed attempt began.
  const error = isPublished ? null : publishing.error;
  return (
    <ActionBar header={error && <Notice tone="danger" message={error} />}>
      {renderButton()}
    </ActionBar>
  );
}
