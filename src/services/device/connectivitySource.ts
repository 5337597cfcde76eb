import type { Connectivity } from './device';
import { createEmitter } from './emitter';

export interface ConnectivitySource extends Connectivity {
  setOnline(isOnline: boolean): void;
}

/** A `Connectivity` that starts online and follows `setOnline`. */
export function createConnectivitySource(): ConnectivitySource {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    setOnline(value) {
      if (value === isOnline) return;
      isOnline = value;
      changes.emit(value);
    },
  };
}
