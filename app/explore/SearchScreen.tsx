import { LIMITS, OSM_CREDIT, type Place } from '@gingham/contract';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DataList } from '@/components/common/DataList';
import { EmptyState } from '@/components/common/EmptyState';
import { PlaceRow } from '@/components/explore/PlaceRow';
import { SearchField } from '@/components/explore/SearchField';
import { HiddenHeading } from '@/components/layout/HiddenHeading';
import { Screen } from '@/components/layout/Screen';
import { Text } from '@/components/ui/Text';
import { ZOOM } from '@/constants/map';
import { usePlaces } from '@/hooks/usePlaces';
import { requestCameraMove } from '@/stores/explore.store';
import type { RootScreenProps } from '@/types/navigation.types';

const PLACE_CREDITS = `GeoNames, CC BY 4.0\n${OSM_CREDIT}`;

export function SearchScreen({ navigation }: RootScreenProps<'Search'>): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const places = usePlaces(text);

  function showOnMap({ lat, lng, kind }: Place): void {
    requestCameraMove({ center: { lat, lng }, zoom: kind === 'park' ? ZOOM.street : ZOOM.town });
    navigation.goBack();
  }

  return (
    <Screen>
      <HiddenHeading title={t('search.title')} />
      <SearchField text={text} onTextChange={setText} onBack={navigation.goBack} />
      {places ? (
        <DataList
          list={places}
          getKey={({ name, lat, lng }) => `${name}@${lat},${lng}`}
          renderItem={(place) => <PlaceRow place={place} onPress={() => showOnMap(place)} />}
          emptyState={
            <EmptyState
              icon="help-outline"
              title={t('search.noResults')}
              message={t('search.noResultsHint')}
            />
          }
        />
      ) : (
        <EmptyState
          icon="search-outline"
          title={t('search.prompt')}
          message={t('search.promptHint', { min: LIMITS.placeQueryMinLength })}
        >
          <Text variant="caption" className="text-center">
            {PLACE_CREDITS}
          </Text>
        </EmptyState>
      )}
    </Screen>
  );
}
