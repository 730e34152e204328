import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { TERMS_VERSION } from '@/constants/terms';
import { useAppStore } from '@/hooks/use-app-store';
import { useLocationLifecycle } from '@/hooks/use-location-lifecycle';
import type { RouteParameters } from '@/navigation/routes';
import { usePalette } from '@/providers/palette-provider';
import { AppearanceScreen } from '@/screens/appearance-screen';
import { CatalogScreen } from '@/screens/catalog-screen';
import { ContactFormScreen } from '@/screens/contact-form-screen';
import { ContactsScreen } from '@/screens/contacts-screen';
import { FacilityDetailScreen } from '@/screens/facility-detail-screen';
import { HomeScreen } from '@/screens/home-screen';
import { LanguageScreen } from '@/screens/language-screen';
import { NearestResultsScreen } from '@/screens/nearest-results-screen';
import { SearchScreen } from '@/screens/search-screen';
import { SettingsScreen } from '@/screens/settings-screen';
import { SosScreen } from '@/screens/sos-screen';
import { TermsScreen } from '@/screens/terms-screen';
import { TownResultsScreen } from '@/screens/town-results-screen';
import { WelcomeScreen } from '@/screens/welcome-screen';
import { WhereAmIScreen } from '@/screens/where-am-i-screen';

const Stack = createNativeStackNavigator<RouteParameters>();

type RootStack = typeof Stack;

// Types `useNavigation` throughout the app.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { background } = usePalette();
  const isMotionReduced = useReducedMotion();
  const hasAcceptedTerms = useAppStore(
    'settings',
    (state) => state.termsAcceptedVersion === TERMS_VERSION,
  );
  useLocationLifecycle(hasAcceptedTerms);

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator
        screenOptions={{
          title: t('common.appName'),
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}
      >
        {hasAcceptedTerms ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="NearestResults" component={NearestResultsScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="TownResults" component={TownResultsScreen} />
            <Stack.Screen name="FacilityDetail" component={FacilityDetailScreen} />
            <Stack.Screen name="WhereAmI" component={WhereAmIScreen} />
            <Stack.Screen name="Sos" component={SosScreen} />
            <Stack.Screen name="Contacts" component={ContactsScreen} />
            <Stack.Screen name="ContactForm" component={ContactFormScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Language" component={LanguageScreen} />
            <Stack.Screen name="Appearance" component={AppearanceScreen} />
            <Stack.Screen name="Terms" component={TermsScreen} />
            <Stack.Screen name="Catalog" component={CatalogScreen} />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
