import type { IconName } from '@/components/ui';
import type { ShareLink, ShareStatus } from '@core/share';
import type { Tone } from '@core/theme';

/** How the project on this device relates to the revision that the link's status is true of. */
export type RevisionMatch = 'same' | 'unsaved' | 'unsynced' | 'different';

export interface ShareStatusView {
  title: string;
  /** Short enough for a card. */
  badgeLabel: string;
  explanation: string;
  tone: Tone;
  icon: IconName;
}

const STATUS_VIEWS: Record<ShareStatus, ShareStatusView> = {
  pending: {
    title: 'Pending',
    badgeLabel: 'Pending',
    explanation: "Your client hasn't answered yet. You'll get an e-mail when they do.",
    tone: 'warning',
    icon: 'time',
  },
  approved: {
    title: 'Approved',
    badgeLabel: 'Approved',
    explanation: 'Your client approved this exact design. If you change it, the link asks again.',
    tone: 'success',
    icon: 'checkmark-circle',
  },
  changes_requested: {
    title: 'Changes requested',
    badgeLabel: 'To revise',
    explanation:
      'Your client asked for changes. Save them, and the same link shows the new design.',
    tone: 'violet',
    icon: 'chatbubble-ellipses',
  },
  revoked: {
    title: 'Link revoked',
    badgeLabel: 'Revoked',
    explanation: 'The old link no longer opens. Create a new one to share this design again.',
    tone: 'neutral',
    icon: 'unlink',
  },
};

/** An approval reads as plain "Approved" only for the very revision that is on this device. */
export function describeShareStatus(link: ShareLink, match: RevisionMatch): ShareStatusView {
  if (link.status === 'approved' && match !== 'same') {
    return {
      title: 'Another version was approved',
      badgeLabel: 'Old approval',
      explanation:
        match === 'different'
          ? 'The project has changed. Once this device has synced, you will see whether the approval still holds.'
          : "You've changed the project since, and your client hasn't seen those changes.",
      tone: 'warning',
      icon: 'alert-circle',
    };
  }
  if (link.status === 'pending' && link.lastResponseStatus) {
    return {
      ...STATUS_VIEWS.pending,
      explanation:
        'The design has changed since your client answered. Send the link again to ask for a new answer.',
    };
  }
  return STATUS_VIEWS[link.status];
}
