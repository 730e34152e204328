import { createInstance, type i18n } from 'i18next';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { TRANSLATIONS } from '@/constants/translations';
import { useLanguage } from '@/hooks/use-language';
import type { Language } from '@/lib/language';

function createTranslator(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // React Native renders text, not HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}

type Props = { children: ReactNode };

export function TranslationProvider({ children }: Props): ReactElement {
  const language = useLanguage();
  const translator = useMemo(() => createTranslator(language), [language]);
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
