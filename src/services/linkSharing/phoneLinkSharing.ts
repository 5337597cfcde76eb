import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import type { LinkSharing } from './linkSharing';

export const phoneLinkSharing: LinkSharing = {
  async sendLink({ url, subject, introduction }) {
    // Android ignores a separate `url`. It reads the subject from `title`, and iOS from the options.
    await Share.share({ title: subject, message: `${introduction}\n${url}` }, { subject });
  },

  async copyLink(url) {
    await setStringAsync(url);
  },
};
