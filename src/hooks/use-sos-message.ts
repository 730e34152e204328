import { TRANSLATIONS } from '@/constants/translations';
import { useAppStore } from '@/hooks/use-app-store';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import type { PositionFix } from '@/lib/position-fix';
import { buildSosMessage } from '@/lib/sos-message';

type SosMessage = { body: string; fix: PositionFix | null };

/** The SOS text for the best position known now. */
export function useSosMessage(): SosMessage {
  const fix = useAppStore('position', (state) => state.fix);
  const phrases = TRANSLATIONS[useLanguage()].sosMessage;
  return { body: buildSosMessage(fix, useNow(), phrases), fix };
}
