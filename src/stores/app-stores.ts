import type { Services } from '@/services/types';
import { createContactsStore } from '@/stores/contacts-store';
import { createLocationAccessStore } from '@/stores/location-access-store';
import { createOverlayStore } from '@/stores/overlay-store';
import { createPersistence, type Persistence } from '@/stores/persistence';
import { createPositionStore } from '@/stores/position-store';
import { createSettingsStore } from '@/stores/settings-store';
import { createSosStore } from '@/stores/sos-store';
import { STORED_VALUES, type StoredValue } from '@/stores/stored-values';

export type AppStores = {
  persistence: Persistence;
  settings: ReturnType<typeof createSettingsStore>;
  locationAccess: ReturnType<typeof createLocationAccessStore>;
  position: ReturnType<typeof createPositionStore>;
  contacts: ReturnType<typeof createContactsStore>;
  sos: ReturnType<typeof createSosStore>;
  overlay: ReturnType<typeof createOverlayStore>;
};

export function createAppStores(services: Services): AppStores {
  const persistence = createPersistence(services);
  const locationAccess = createLocationAccessStore(services.location);
  return {
    persistence,
    locationAccess,
    settings: createSettingsStore(persistence),
    position: createPositionStore(services.location, locationAccess, persistence),
    contacts: createContactsStore(persistence, services.createUuid),
    sos: createSosStore(services.sms),
    overlay: createOverlayStore(),
  };
}

export function loadStoredData(stores: AppStores): void {
  void stores.settings.getState().loadSettings();
  void stores.position.getState().loadFix();
  void stores.contacts.getState().loadContacts();
}

/** Resolves to whether everything was deleted. One failure does not stop the other deletions. */
export async function deleteUserData(stores: AppStores): Promise<boolean> {
  stores.position.getState().resetFix();
  stores.settings.getState().resetSettings();
  stores.sos.getState().resetAttempt();

  const deletableSettings = Object.values<StoredValue<unknown>>(STORED_VALUES).filter(
    ({ storage, isPermanent }) => storage === 'settingsStorage' && !isPermanent,
  );
  const results = await Promise.allSettled([
    stores.contacts.getState().deleteAllContacts(),
    ...deletableSettings.map(stores.persistence.removeValue),
  ]);
  return results.every(({ status }) => status === 'fulfilled');
}
