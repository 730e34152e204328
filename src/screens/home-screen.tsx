import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContactsLink } from '@/components/contacts/contacts-link';
import { HomeHeader } from '@/components/home/home-header';
import { HomeSearchSection } from '@/components/home/home-search-section';
import { ShortcutTile } from '@/components/home/shortcut-tile';
import { CoordinatesCard } from '@/components/location/coordinates-card';
import { CoverageBanner } from '@/components/location/coverage-banner';
import { LowAccuracyNotice } from '@/components/location/position-notices';
import { TrackingOfferCard } from '@/components/location/tracking-offer-card';
import { TownSearchLink } from '@/components/search/town-search-link';
import { ShareWaitSheet } from '@/components/sos/share-wait-sheet';
import { RowCard } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/list-row';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { useAppStore } from '@/hooks/use-app-store';
import { useLocationShare } from '@/hooks/use-location-share';
import { useNow } from '@/hooks/use-now';
import { usePreload } from '@/hooks/use-preload';
import { isFixFresh } from '@/lib/position-fix';
import { preloadLookup, preloadPhoneFormats } from '@/lib/preload';
import type { ScreenProps } from '@/navigation/routes';
import { selectHasNoContacts } from '@/stores/contacts-store';
import { isLocationUnavailable } from '@/stores/location-access-store';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const share = useLocationShare();
  const nowMs = useNow();
  const fix = useAppStore('position', (state) => state.fix);
  const isUnavailable = useAppStore('locationAccess', ({ access }) =>
    isLocationUnavailable(access),
  );
  const hasNoContacts = useAppStore('contacts', selectHasNoContacts);
  const freshFix = fix && isFixFresh(fix, nowMs) ? fix : null;
  const openWhereAmI = (): void => navigation.navigate('WhereAmI');
  usePreload(preloadLookup);
  usePreload(preloadPhoneFormats);

  function askForHelp(): void {
    if (hasNoContacts) navigation.navigate('Contacts', { isSosPending: true });
    else navigation.navigate('Sos');
  }

  return (
    <ScreenLayout header={<HomeHeader />}>
      <CoverageBanner freshFix={freshFix} />
      {freshFix && <LowAccuracyNotice fix={freshFix} />}
      <HomeSearchSection freshFix={freshFix} />
      <View className="flex-row flex-wrap gap-3">
        <ShortcutTile icon="message" tone="danger" label={t('sos.action')} onPress={askForHelp} />
        <ShortcutTile
          icon="shareLocation"
          tone="info"
          label={t('share.action')}
          onPress={share.startShare}
        />
      </View>
      {fix && <CoordinatesCard fix={fix} onOpen={openWhereAmI} />}
      <TrackingOfferCard />
      <RowCard>
        {!isUnavailable && <TownSearchLink />}
        {!fix && (
          <LinkRow
            icon="speak"
            tone="warning"
            title={t('whereAmI.title')}
            subtitle={t('whereAmI.linkHint')}
            onPress={openWhereAmI}
          />
        )}
        <ContactsLink />
      </RowCard>
      <ShareWaitSheet share={share} />
    </ScreenLayout>
  );
}
