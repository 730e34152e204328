import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Facility } from '@/lib/catalog';
import type { FacilityMatch } from '@/lib/facility-search';
import type { PositionFix } from '@/lib/position-fix';
import type { Town } from '@/lib/towns';

export type SearchOrigin = { type: 'fix'; fix: PositionFix } | { type: 'town'; town: Town };

export type RouteParameters = {
  Welcome: undefined;
  Home: undefined;
  NearestResults: undefined;
  Search: undefined;
  TownResults: { town: Town };
  FacilityDetail: { facility: Facility; search?: { origin: SearchOrigin; match: FacilityMatch } };
  WhereAmI: undefined;
  Sos: undefined;
  Contacts: { isSosPending: true } | undefined;
  ContactForm: { contactId: string } | undefined;
  Settings: undefined;
  Language: undefined;
  Appearance: undefined;
  Terms: undefined;
  Catalog: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;
