import type { Unit } from '@core/types';

import type { Unsubscribe } from './emitter';

export interface Connectivity {
  isOnline(): boolean;
  /** Calls `listener` on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface Clock {
  now(): Date;
  /** Calls `callback` once, after `delayMs`. Returns a function that cancels the call. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

export interface DeviceLocale {
  /** BCP 47, such as "de-DE". */
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  decimalSeparator: string;
  /** The unit that a new account starts with. */
  defaultUnit: Unit;
}
