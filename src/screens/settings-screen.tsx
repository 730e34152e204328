import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactsLink } from '@/components/contacts/contacts-link';
import { DeleteDataRow } from '@/components/settings/delete-data-row';
import { RowCard } from '@/components/ui/card';
import { Footnote } from '@/components/ui/footnote';
import { LinkRow } from '@/components/ui/list-row';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { SwitchRow } from '@/components/ui/switch-row';
import { TitleBar } from '@/components/ui/title-bar';
import { TERMS_VERSION } from '@/constants/terms';
import { useAppStore } from '@/hooks/use-app-store';
import { useSaveSetting } from '@/hooks/use-save-setting';
import { useTrackingToggle } from '@/hooks/use-tracking-toggle';
import { CATALOG_META } from '@/lib/catalog';
import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/providers/services-provider';
import { isLocationUnavailable } from '@/stores/location-access-store';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { routeProvider, appVersion } = useServices();
  const settings = useAppStore('settings', (state) => state);
  const isUnavailable = useAppStore('locationAccess', ({ access }) =>
    isLocationUnavailable(access),
  );
  const saveSetting = useSaveSetting();
  const setTracking = useTrackingToggle();
  const hasRouting = routeProvider !== null;
  const isTrackingPaused = settings.trackingEnabled && isUnavailable;

  return (
    <ScreenLayout header={<TitleBar title={t('settings.title')} />}>
      <RowCard>
        <SwitchRow
          icon="position"
          tone="success"
          title={t('settings.tracking.title')}
          subtitle={t(isTrackingPaused ? 'settings.tracking.paused' : 'settings.tracking.body')}
          isOn={settings.trackingEnabled}
          onChange={setTracking}
        />
        <SwitchRow
          icon="route"
          tone="info"
          title={t('settings.route.title')}
          subtitle={t(hasRouting ? 'settings.route.body' : 'settings.route.noService')}
          isOn={hasRouting && settings.routeEstimateEnabled}
          isDisabled={!hasRouting}
          onChange={(isOn) => saveSetting('routeEstimateEnabled', isOn)}
        />
      </RowCard>
      <RowCard>
        <ContactsLink />
        <LinkRow
          icon="language"
          title={t('language.title')}
          value={t(`language.options.${settings.language}`)}
          onPress={() => navigation.navigate('Language')}
        />
        <LinkRow
          icon="darkTheme"
          title={t('appearance.title')}
          value={t(`appearance.options.${settings.appearance}`)}
          onPress={() => navigation.navigate('Appearance')}
        />
      </RowCard>
      <RowCard>
        <LinkRow
          icon="document"
          title={t('settings.terms')}
          value={TERMS_VERSION}
          onPress={() => navigation.navigate('Terms')}
        />
        <LinkRow
          icon="catalog"
          title={t('catalog.title')}
          value={CATALOG_META.version}
          onPress={() => navigation.navigate('Catalog')}
        />
      </RowCard>
      <DeleteDataRow />
      <Footnote
        isCentered
        text={`${t('common.appName')} · ${t('common.version', { version: appVersion })}`}
      />
    </ScreenLayout>
  );
}
