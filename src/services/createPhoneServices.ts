import { createApi } from './api/api';
import {
  createPhoneConnectivity,
  createRandomId,
  getPhoneLocale,
  phoneAppLifecycle,
} from './device/phoneDevice';
import { systemClock } from './device/systemClock';
import { phoneFiles } from './files/phoneFiles';
import { phoneHaptics } from './haptics/phoneHaptics';
import { phoneLinkSharing } from './linkSharing/phoneLinkSharing';
import { phonePhotoFiles } from './photos/phonePhotoFiles';
import { phonePickers } from './pickers/phonePickers';
import { systemScheduler } from './scheduler/systemScheduler';
import type { Services } from './services';
import { phoneStorage, phoneTokenStorage } from './storage/phoneStorage';

/**
 * The services that Expo Go can load. No member holds a reference to another, so an entry point
 * can replace any of them.
 */
export function createPhoneServices({ apiUrl }: { apiUrl: string }) {
  return {
    api: createApi({ baseUrl: apiUrl }),
    storage: phoneStorage,
    tokenStorage: phoneTokenStorage,
    photoFiles: phonePhotoFiles,
    connectivity: createPhoneConnectivity(),
    appLifecycle: phoneAppLifecycle,
    clock: systemClock,
    locale: getPhoneLocale(),
    createId: createRandomId,
    haptics: phoneHaptics,
    linkSharing: phoneLinkSharing,
    scheduler: systemScheduler,
    pickers: phonePickers,
    files: phoneFiles,
  } satisfies Partial<Services>;
}
