import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { MissingProject } from '@/components/app/MissingProject';
import { QuoteLinkRow } from '@/components/quote/QuoteLinkRow';
import { DesignPreview } from '@/components/share/DesignPreview';
import { findShareBlocker } from '@/components/share/findShareBlocker';
import { LinkOptions } from '@/components/share/LinkOptions';
import { ShareActionBar } from '@/components/share/ShareActionBar';
import { ShareSteps } from '@/components/share/ShareSteps';
import { StatusCard } from '@/components/share/StatusCard';
import { useShareLinkPolling } from '@/components/share/useShareLinks';
import { useShareState } from '@/components/share/useShareState';
import { ListGroup, Notice, Screen, ScreenHeader, ScrollContent, Skeleton } from '@/components/ui';
import { useCommittedDraft } from '@/hooks/useCommittedDraft';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLengthDisplay } from '@/hooks/useLengthDisplay';
import type { RootScreenProps } from '@/navigation/routes';
import { radii, sizes } from '@core/theme';

export function ShareScreen({ route, navigation }: RootScreenProps<'Share'>) {
  const { projectId } = route.params;
  const content = useCommittedDraft(projectId)?.content;
  const { unit } = useLengthDisplay();
  const isOnline = useIsOnline();
  const { isLoading, hasFailed, retry } = useShareLinkPolling(isOnline);
  const { link, liveLink, match, hasLocalChanges } = useShareState(projectId);
  const blocker = useMemo(() => content && findShareBlocker(content, unit), [content, unit]);
  if (!content) return <MissingProject />;

  const canShare = isOnline && !blocker;
  return (
    <Screen>
      <ScreenHeader title="Share with client" width="form" onBack={navigation.goBack} />
      <ScrollContent width="form">
        {!isOnline && (
          <Notice
            tone="neutral"
            icon="cloud-offline"
            title="Sharing needs a connection"
            message={
              liveLink
                ? 'This is the last status that this device saw.'
                : "You can create the link once you're back online."
            }
          />
        )}
        {isOnline && liveLink && hasFailed && (
          <Notice
            tone="danger"
            title="Couldn't check for an answer"
            message="What you see here may be out of date."
            action={{ label: 'Try again', onPress: retry }}
          />
        )}
        {blocker && (
          <Notice tone="warning" title="This project can't be shared yet" message={blocker} />
        )}
        {link && <StatusCard link={link} match={match} />}
        {!blocker && <DesignPreview content={content} compact={liveLink !== undefined} />}
        {!blocker && (
          <ListGroup>
            <QuoteLinkRow projectId={projectId} />
          </ListGroup>
        )}
        {!link && (isLoading ? <Skeleton style={styles.skeleton} /> : <ShareSteps />)}
        {liveLink && (
          <LinkOptions
            link={liveLink}
            canShare={canShare && !hasLocalChanges}
            canRevoke={isOnline}
          />
        )}
      </ScrollContent>
      <ShareActionBar projectId={projectId} projectName={content.name} disabled={!canShare} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 3 * sizes.button, borderRadius: radii.card },
});
