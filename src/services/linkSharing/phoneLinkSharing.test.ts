import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { phoneLinkSharing } from './phoneLinkSharing';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

describe('phoneLinkSharing', () => {
  const url = 'https://example.test/view#abc';

  it("puts the link in the share sheet's message, since Android ignores `url`", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
    await phoneLinkSharing.sendLink({ url, subject: 'Hall', introduction: 'Have a look:' });
    expect(share).toHaveBeenCalledWith(
      { title: 'Hall', message: `Have a look:\n${url}` },
      { subject: 'Hall' },
    );
  });

  it('copies the link to the clipboard', async () => {
    await phoneLinkSharing.copyLink(url);
    expect(setStringAsync).toHaveBeenCalledWith(url);
  });
});
