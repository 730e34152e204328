import { SEARCH_SCENARIOS } from './search-scenarios';
import { SOS_SCENARIOS } from './sos-scenarios';

export const SCENARIOS = [...SEARCH_SCENARIOS, ...SOS_SCENARIOS];

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

export const DISPLAYS = {
  'light-en': { viewport: PHONE, colorScheme: 'light', device: { languageCode: 'en' } },
  'dark-it': { viewport: PHONE, colorScheme: 'dark', device: { languageCode: 'it' } },
  'small-de': { viewport: SMALL_PHONE, colorScheme: 'light', device: { languageCode: 'de' } },
  'large-text-de': {
    viewport: SMALL_PHONE,
    colorScheme: 'dark',
    device: { languageCode: 'de', fontScale: 2 },
  },
} as const;
