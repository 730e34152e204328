import { useState } from 'react';
import { z } from 'zod';

import { readOrDefault } from '@/lib/safe-read';
import { useServices } from '@/providers/services-provider';
import type { DeviceLocale } from '@/services/types';

const localeSchema = z.object({
  languageCodes: z.array(z.string()),
  regionCode: z.string().nullable(),
});

const UNKNOWN_LOCALE: DeviceLocale = { languageCodes: [], regionCode: null };

export function useDeviceLocale(): DeviceLocale {
  const { getLocale } = useServices();
  const [locale] = useState(() => readOrDefault(getLocale, localeSchema, UNKNOWN_LOCALE));
  return locale;
}
