import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LengthDisplay, Unit } from '@core/types';

import type { GetPersistedStore } from './persistedStore';
import type { AccountSession } from './session/accountSession';

export interface PreferencesState extends LengthDisplay {
  /** The account's unit. `unit` returns to it at launch and whenever it is set. */
  defaultUnit: Unit;
  setUnit(unit: Unit): void;
  setDefaultUnit(unit: Unit): void;
  /** Kept on this device. */
  setFinePrecision(finePrecision: boolean): void;
}

export type PreferencesStore = StoreApi<PreferencesState>;

const FINE_PRECISION = { key: 'finePrecision', schema: z.boolean(), initialValue: false };

export function createPreferencesStore(
  session: AccountSession,
  getPersistedStore: GetPersistedStore,
): PreferencesStore {
  const finePrecision = getPersistedStore(FINE_PRECISION);
  const store = createStore<PreferencesState>()((set) => ({
    unit: session.getState().user.defaultUnit,
    defaultUnit: session.getState().user.defaultUnit,
    finePrecision: finePrecision.getState().value,
    setUnit: (unit) => set({ unit }),
    setDefaultUnit(defaultUnit) {
      set({ unit: defaultUnit });
      session.setState(({ user }) => ({ user: { ...user, defaultUnit }, isUserDirty: true }));
    },
    setFinePrecision: (value) => void finePrecision.getState().updateValue(() => value),
  }));

  finePrecision.subscribe(({ value }) => store.setState({ finePrecision: value }));
  session.subscribe(({ user: { defaultUnit } }) => {
    if (defaultUnit === store.getState().defaultUnit) return;
    store.setState({ defaultUnit, unit: defaultUnit });
  });
  return store;
}
