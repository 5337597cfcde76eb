import { UserFacingError } from '../userFacingError';

export type StorageEntry = [key: string, text: string];

export interface KeyValueStorage {
  getKeys(): Promise<string[]>;
  /** Omits the keys that have no value. */
  getEntries(keys: string[]): Promise<StorageEntry[]>;
  /** Not atomic: after a rejection, some of `entries` may be stored. */
  setEntries(entries: StorageEntry[]): Promise<void>;
  removeEntries(keys: string[]): Promise<void>;
}

/**
 * Encrypted storage for the session token. The token and its user are one value, so that an
 * interrupted write cannot pair a token with another user.
 */
export interface TokenStorage {
  readSession(): Promise<string | null>;
  writeSession(text: string): Promise<void>;
  clearSession(): Promise<void>;
}

/** A failed local write. */
export class StorageWriteError extends UserFacingError {
  constructor(cause: unknown) {
    super("Couldn't save on this device. Free up some space and try again.", { cause });
    this.name = 'StorageWriteError';
  }
}
