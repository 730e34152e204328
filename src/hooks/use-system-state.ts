import { useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { z } from 'zod';

import { readOrDefault } from '@/lib/safe-read';
import { useServices } from '@/providers/services-provider';

const LARGE_TEXT_SCALE = 1.3;
const MIN_REGULAR_WIDTH_PX = 350;

const isForegroundSchema = z.boolean();
const fontScaleSchema = z.number().positive();

export function useIsForeground(): boolean {
  const { subscribe, getValue } = useServices().isForeground;
  return useSyncExternalStore(subscribe, () => readOrDefault(getValue, isForegroundSchema, true));
}

export function useFontScale(): number {
  const { subscribe, getValue } = useServices().fontScale;
  return useSyncExternalStore(subscribe, () => readOrDefault(getValue, fontScaleSchema, 1));
}

/** With large text, side-by-side layouts stack and decoration is left out. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_SCALE;
}

/** Whether lines are short, on a narrow screen or through enlarged text, so that words need the room. */
export function useIsCompact(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH_PX;
}
