import { createContext, use, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { z } from 'zod';

import { readOrDefault } from '@/lib/safe-read';
import { useServices } from '@/providers/services-provider';

const LARGE_TEXT_SCALE = 1.3;
const MIN_REGULAR_WIDTH_PX = 350;

const fontScaleSchema = z.number().positive();

const TextScaleContext = createContext({ fontScale: 1, isCompact: false });

type Props = { children: ReactNode };

/** Subscribes once, because every text and icon on screen reads these values. */
export function TextScaleProvider({ children }: Props): ReactElement {
  const { subscribe, getValue } = useServices().fontScale;
  const fontScale = useSyncExternalStore(subscribe, () =>
    readOrDefault(getValue, fontScaleSchema, 1),
  );
  const isCompact = useWindowDimensions().width / fontScale < MIN_REGULAR_WIDTH_PX;
  return <TextScaleContext value={{ fontScale, isCompact }}>{children}</TextScaleContext>;
}

export function useFontScale(): number {
  return use(TextScaleContext).fontScale;
}

/** With large text, side-by-side layouts stack and decoration is left out. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_SCALE;
}

/** Whether lines are short, on a narrow screen or through enlarged text, so words need the room. */
export function useIsCompact(): boolean {
  return use(TextScaleContext).isCompact;
}
