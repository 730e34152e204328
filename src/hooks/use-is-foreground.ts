import { useSyncExternalStore } from 'react';
import { z } from 'zod';

import { readOrDefault } from '@/lib/safe-read';
import { useServices } from '@/providers/services-provider';

const isForegroundSchema = z.boolean();

export function useIsForeground(): boolean {
  const { subscribe, getValue } = useServices().isForeground;
  return useSyncExternalStore(subscribe, () => readOrDefault(getValue, isForegroundSchema, true));
}
