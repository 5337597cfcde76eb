import type { Api } from './api/api';
import type { Billing } from './billing/billing';
import type { CrashReporter } from './crashReporter/crashReporter';
import type { AppLifecycle, Clock, Connectivity, DeviceLocale } from './device/device';
import type { Files } from './files/files';
import type { Haptics } from './haptics/haptics';
import type { LinkSharing } from './linkSharing/linkSharing';
import type { PhotoFiles } from './photos/photoFiles';
import type { Pickers } from './pickers/pickers';
import type { PlatformSignIn } from './platformSignIn/platformSignIn';
import type { Scheduler } from './scheduler/scheduler';
import type { KeyValueStorage, TokenStorage } from './storage/storage';

/** Everything outside the JavaScript runtime. An entry point hands one of these to the app. */
export interface Services {
  /** Carries no session token. Signed-in requests use the account's `api`. */
  api: Api;
  /** Shared by all accounts. A user's data belongs in the account's `storage`. */
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  photoFiles: PhotoFiles;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  clock: Clock;
  locale: DeviceLocale;
  /** Returns a random UUID. */
  createId: () => string;
  crashReporter: CrashReporter;
  haptics: Haptics;
  linkSharing: LinkSharing;
  scheduler: Scheduler;
  platformSignIn: PlatformSignIn;
  pickers: Pickers;
  files: Files;
  billing: Billing;
}
