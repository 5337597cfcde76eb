import { StyleSheet, View } from 'react-native';

import { formatProjectDate } from '@/components/project';
import { Card, IconTile, Text } from '@/components/ui';
import { useServices } from '@/stores/StoresProvider';
import type { ResponseStatus, ShareLink } from '@core/share';
import { colors, radii, sizes, spacing } from '@core/theme';

import { describeShareStatus, type RevisionMatch } from './describeShareStatus';

const EARLIER_RESPONSES: Record<ResponseStatus, string> = {
  approved: 'Earlier approval',
  changes_requested: 'Earlier request for changes',
};

/** The link's status, and the client's last response with its time. */
export function StatusCard({ link, match }: { link: ShareLink; match: RevisionMatch }) {
  const { clock, locale } = useServices();
  const { title, explanation, tone, icon } = describeShareStatus(link, match);
  const { status, lastResponseStatus, clientComment, respondedAt, createdAt } = link;
  const isAnswered = status === lastResponseStatus;

  function formatTimestamp(timestamp: string): string {
    const time = new Date(timestamp).toLocaleTimeString(locale.languageTag, {
      hour: 'numeric',
      minute: '2-digit',
    });
    return `${formatProjectDate(timestamp, clock.now())}, ${time}`;
  }

  return (
    <Card>
      <View accessible aria-live="polite" style={styles.header}>
        <IconTile icon={icon} tone={tone} size={sizes.button} />
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" color="textMuted" numeric>
            {isAnswered && respondedAt
              ? formatTimestamp(respondedAt)
              : `Link created · ${formatTimestamp(createdAt)}`}
          </Text>
        </View>
      </View>
      {isAnswered && clientComment && (
        <ClientComment label="Your client wrote" text={clientComment} />
      )}
      <Text variant="note" color="textSecondary">
        {explanation}
      </Text>
      {!isAnswered && lastResponseStatus && respondedAt && (
        <ClientComment
          label={`${EARLIER_RESPONSES[lastResponseStatus]} · ${formatTimestamp(respondedAt)}`}
          text={clientComment}
        />
      )}
    </Card>
  );
}

function ClientComment({ label, text }: { label: string; text: string | null }) {
  return (
    <View style={styles.comment}>
      <Text variant="caption" color="textMuted" numeric>
        {label}
      </Text>
      {text !== null && <Text selectable>{text}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  comment: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
});
