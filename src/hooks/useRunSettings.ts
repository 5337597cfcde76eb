import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { PersistedValueDefinition } from '@/stores/persistedStore';
import { useAccountStores } from '@/stores/StoresProvider';
import { getDefaultRunSettings, runSettingsSchema, type RunSettings } from '@core/sheetLayout';

import { useLengthDisplay } from './useLengthDisplay';

/** Only what the maker has changed, so that the other settings follow the defaults of the unit. */
const CHANGED_SETTINGS: PersistedValueDefinition<Partial<RunSettings>> = {
  key: 'runSettings',
  schema: runSettingsSchema.partial(),
  initialValue: {},
};

/** The optimizer's inputs, remembered for all of the account's projects on this device. */
export function useRunSettings() {
  const { unit } = useLengthDisplay();
  const store = useAccountStores().getPersistedStore(CHANGED_SETTINGS);
  const { value, isLoaded, updateValue } = useStore(store);
  const defaults = useMemo(() => getDefaultRunSettings(unit), [unit]);
  const settings = useMemo(() => ({ ...defaults, ...value }), [defaults, value]);
  return {
    settings,
    isLoaded,
    /** Includes changes made since the last render, such as by `useCommitFields`. */
    getSettings: (): RunSettings => ({ ...defaults, ...store.getState().value }),
    changeSettings(changes: Partial<RunSettings>): void {
      void updateValue((previous) => ({ ...previous, ...changes }));
    },
  };
}
