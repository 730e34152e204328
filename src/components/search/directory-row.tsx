import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { getFacilityTags } from '@/components/facilities/get-facility-tags';
import { GroupHeading } from '@/components/ui/group-heading';
import { LinkRow } from '@/components/ui/list-row';
import { TagList } from '@/components/ui/tag';
import type { Facility } from '@/lib/catalog';
import type { DirectoryItem } from '@/lib/directory-search';
import { formatLocality } from '@/lib/facility-labels';
import { formatTownName, type Town } from '@/lib/towns';

function TownRow({ town }: { town: Town }): ReactElement {
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="pin"
      tone="success"
      title={formatTownName(town)}
      subtitle={town.otherName ?? undefined}
      onPress={() => {
        Keyboard.dismiss();
        navigation.navigate('TownResults', { town });
      }}
    />
  );
}

function HospitalRow({ facility }: { facility: Facility }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkRow
      icon="hospital"
      tone="info"
      title={facility.name}
      subtitle={formatLocality(facility)}
      onPress={() => {
        Keyboard.dismiss();
        navigation.navigate('FacilityDetail', { facility });
      }}
    >
      <TagList tags={getFacilityTags({ facility }, t)} />
    </LinkRow>
  );
}

type Props = { item: DirectoryItem };

export function DirectoryRow({ item }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="px-5 pb-2">
      {item.type === 'heading' ? (
        <GroupHeading title={t(`search.groups.${item.key}`)} />
      ) : (
        <View className="rounded-card bg-card px-4">
          {item.type === 'town' ? (
            <TownRow town={item.town} />
          ) : (
            <HospitalRow facility={item.facility} />
          )}
        </View>
      )}
    </View>
  );
}
