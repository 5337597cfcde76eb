import type { LinkSharing } from '@/services/linkSharing/linkSharing';
import { phoneLinkSharing } from '@/services/linkSharing/phoneLinkSharing';

/** A desktop browser has no share sheet, so sending opens the link as its recipient would. */
export const previewLinkSharing: LinkSharing = {
  ...phoneLinkSharing,
  async sendLink({ url }) {
    window.open(url, '_blank', 'noopener');
  },
};
