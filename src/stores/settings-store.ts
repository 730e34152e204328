import { createStore, type StoreApi } from 'zustand';

import type { Language } from '@/lib/language';
import type { Persistence } from '@/stores/persistence';
import { STORED_VALUES } from '@/stores/stored-values';

export type Settings = {
  termsAcceptedVersion: string | null;
  routeEstimateEnabled: boolean;
  trackingEnabled: boolean;
  hasOfferedTracking: boolean;
  language: Language | 'system';
  appearance: 'system' | 'light' | 'dark';
};

const DEFAULT_SETTINGS: Settings = {
  termsAcceptedVersion: null,
  routeEstimateEnabled: false,
  trackingEnabled: false,
  hasOfferedTracking: false,
  language: 'system',
  appearance: 'system',
};

const SETTING_NAMES = Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[];

type SettingsState = Settings & {
  isLoaded: boolean;
  /** In memory only, so the offer does not return at the next launch. */
  isTrackingOfferOpen: boolean;
  /** A setting that cannot be read keeps its default. */
  loadSettings: () => Promise<void>;
  /** Applies `value` at once, and rejects when it cannot be stored. */
  saveSetting: <Name extends keyof Settings>(name: Name, value: Settings[Name]) => Promise<void>;
  offerTrackingOnce: () => void;
  closeTrackingOffer: () => void;
  resetSettings: () => void;
};

export function createSettingsStore(persistence: Persistence): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => ({
    ...DEFAULT_SETTINGS,
    isLoaded: false,
    isTrackingOfferOpen: false,

    loadSettings: async () => {
      await Promise.allSettled(
        SETTING_NAMES.map(async (name) => {
          const value = await persistence.readValue<unknown>(STORED_VALUES[name]);
          if (value !== null) set({ [name]: value });
        }),
      );
      set({ isLoaded: true });
    },

    saveSetting: (name, value) => {
      set({ [name]: value });
      return persistence.writeValue<unknown>(STORED_VALUES[name], value);
    },

    offerTrackingOnce: () => {
      if (get().hasOfferedTracking) return;
      set({ isTrackingOfferOpen: !get().trackingEnabled });
      // A failed write only repeats the offer after the next launch.
      get()
        .saveSetting('hasOfferedTracking', true)
        .catch(() => undefined);
    },

    closeTrackingOffer: () => set({ isTrackingOfferOpen: false }),

    resetSettings: () =>
      set({
        ...DEFAULT_SETTINGS,
        termsAcceptedVersion: get().termsAcceptedVersion,
        isTrackingOfferOpen: false,
      }),
  }));
}
