import { z } from 'zod';

import { LANGUAGES } from '@/lib/language';
import { MAX_CONTACT_COUNT } from '@/lib/sos-contact';

/** Raising this number requires a migration in `readValue`; see docs/architecture.md. */
export const FORMAT_VERSION = 1;

export type StoredValue<Value> = {
  key: string;
  storage: 'settingsStorage' | 'secureStorage';
  schema: z.ZodType<Value>;
  /** Whether the value survives "Delete my data". */
  isPermanent?: boolean;
};

function defineSetting<Value>(key: string, schema: z.ZodType<Value>): StoredValue<Value> {
  return { key, schema, storage: 'settingsStorage' };
}

const MAX_ACCURACY_M = 20_000_000;

export const measurementSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  accuracyM: z.number().positive().max(MAX_ACCURACY_M).nullable(),
});

const fixSchema = measurementSchema.extend({
  takenAt: z.iso.datetime(),
  coverage: z.enum(['inside', 'outside', 'unknown']),
  isApproximate: z.boolean(),
});

const contactSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  phone: z.e164(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

/** Every value that the app stores. Each has its own key, so one corrupt value spoils no other. */
export const STORED_VALUES = {
  termsAcceptedVersion: { ...defineSetting('termsAcceptedVersion', z.string()), isPermanent: true },
  installationMarker: { ...defineSetting('installationMarker', z.boolean()), isPermanent: true },
  routeEstimateEnabled: defineSetting('routeEstimateEnabled', z.boolean()),
  trackingEnabled: defineSetting('trackingEnabled', z.boolean()),
  hasOfferedTracking: defineSetting('hasOfferedTracking', z.boolean()),
  language: defineSetting('language', z.enum(['system', ...LANGUAGES])),
  appearance: defineSetting('appearance', z.enum(['system', 'light', 'dark'])),
  lastFix: defineSetting('lastFix', fixSchema),
  contacts: {
    key: 'sosContacts',
    storage: 'secureStorage',
    schema: z.array(contactSchema).max(MAX_CONTACT_COUNT),
  },
} as const satisfies Record<string, StoredValue<unknown>>;
