import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, type RefObject } from 'react';
import type { Text } from 'react-native';

import { spellEmergencyNumbers } from '@/lib/spoken-text';
import { useServices } from '@/providers/services-provider';

/** Screen readers ignore a focus request made during a screen or sheet transition. */
const FOCUS_DELAY_MS = 400;
/** After the focus move, which would interrupt the announcement. */
const ANNOUNCEMENT_DELAY_MS = 700;

function callAfterDelay(call: () => void, delayMs: number): () => void {
  const timer = setTimeout(() => {
    try {
      call();
    } catch {
      // An exception in a timer would end the app; the content is on screen regardless.
    }
  }, delayMs);
  return () => clearTimeout(timer);
}

/** Announces `text` when it first appears and whenever it changes. */
export function useAnnouncement(text: string | null | undefined): void {
  const { screenReader } = useServices();
  // Screens lower in the stack stay mounted, and must stay silent. The context is absent outside one.
  const screen = use(NavigationContext);
  useEffect(() => {
    if (!text) return;
    return callAfterDelay(() => {
      if (screen?.isFocused() !== false) screenReader.announce(spellEmergencyNumbers(text));
    }, ANNOUNCEMENT_DELAY_MS);
  }, [screenReader, screen, text]);
}

/** Returns a ref whose text receives the screen reader's focus whenever `isActive` turns on. */
export function useTitleFocus(isActive: boolean): RefObject<Text | null> {
  const { screenReader } = useServices();
  const titleRef = useRef<Text>(null);
  useEffect(() => {
    if (!isActive) return;
    return callAfterDelay(() => {
      if (titleRef.current) screenReader.moveFocus(titleRef.current);
    }, FOCUS_DELAY_MS);
  }, [screenReader, isActive]);
  return titleRef;
}
