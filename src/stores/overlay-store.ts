import { createStore, type StoreApi } from 'zustand';

import type { Translations } from '@/constants/translations/en';
import type { Coordinates } from '@/lib/coordinates';

type Toast = { type: 'success' | 'error'; messageKey: keyof Translations['toast'] };

/** What the user needs in order to continue by hand when another app did not open. */
export type HandoffFailure =
  | { target: 'dialer'; phoneNumber: string }
  | { target: 'navigation'; coordinates: Coordinates }
  | { target: 'share'; text: string };

type OverlayState = {
  toast: Toast | null;
  handoffFailure: HandoffFailure | null;
  /** Identifiers of the open sheets, topmost last. */
  sheetIds: string[];
  showToast: (type: Toast['type'], messageKey: Toast['messageKey']) => void;
  clearToast: () => void;
  setHandoffFailure: (handoffFailure: HandoffFailure | null) => void;
  /** Returns the function that unregisters the sheet. */
  registerSheet: (sheetId: string) => () => void;
};

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>((set, get) => ({
    toast: null,
    handoffFailure: null,
    sheetIds: [],
    showToast: (type, messageKey) => set({ toast: { type, messageKey } }),
    clearToast: () => set({ toast: null }),
    setHandoffFailure: (handoffFailure) => set({ handoffFailure }),
    registerSheet: (sheetId) => {
      set({ sheetIds: [...get().sheetIds, sheetId] });
      return () => set({ sheetIds: get().sheetIds.filter((id) => id !== sheetId) });
    },
  }));
}
