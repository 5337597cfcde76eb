import type { LinkMessage } from '@/services/linkSharing/linkSharing';

export function createMemoryLinkSharing() {
  const sentMessages: LinkMessage[] = [];
  const copiedUrls: string[] = [];
  return {
    sentMessages,
    copiedUrls,
    sendLink: async (message: LinkMessage) => void sentMessages.push(message),
    copyLink: async (url: string) => void copiedUrls.push(url),
  };
}
