import { formatCityArea } from '@tonelle/engine/cities/city-search';
import type { City } from '@tonelle/engine/schemas/profile';
import { foldText } from '@tonelle/engine/text/fold-text';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/ui/empty-state';
import { NavigationHeader } from '../../components/ui/headers';
import { ChoiceRow, ListGroup, ListRow } from '../../components/ui/list';
import { navigateBack } from '../../components/ui/navigate-back';
import { Notice } from '../../components/ui/notice';
import { Screen } from '../../components/ui/screen';
import { SearchField } from '../../components/ui/search-field';
import { SkeletonList } from '../../components/ui/skeleton';
import { Text } from '../../components/ui/text';
import { SCREEN_INSET, SPACE } from '../../constants/tokens';
import { useCitySearch, type CitySearch } from '../../state/cities';
import { usePreferences } from '../../state/member';
import { usePermission } from '../../state/permissions';
import { useUvLocation } from '../../state/uv';

function CurrentLocation(): ReactNode {
  const { city } = usePreferences();
  const { status } = usePermission('location');
  const { isLocationBlocked, selectDevicePosition } = useUvLocation();

  async function handlePositionPress(): Promise<void> {
    if (await selectDevicePosition()) navigateBack();
  }

  return (
    <>
      <ListGroup>
        <ChoiceRow
          icon="navigate-outline"
          title="Use my location"
          detail={
            isLocationBlocked ? 'Off for Tonelle. Tap to open Settings.' : 'Follows you when you travel'
          }
          isSelected={city === null && status === 'granted'}
          onPress={() => void handlePositionPress()}
        />
        {city && (
          <ChoiceRow
            icon="location-outline"
            title={city.name}
            detail={formatCityArea(city)}
            isSelected
            onPress={navigateBack}
          />
        )}
      </ListGroup>
      <Notice
        isStatic
        icon="lock-closed-outline"
        message="Only your rough area leaves this phone, never your exact position. UV changes little from town to town, so the nearest large city works well too."
      />
    </>
  );
}

function SearchResults({ query, search }: { query: string; search: CitySearch }): ReactNode {
  const { cities, hasFailed, retry } = search;
  const { selectCity } = useUvLocation();

  function handleCityPress(city: City): void {
    void selectCity(city);
    navigateBack();
  }

  if (hasFailed) {
    return (
      <EmptyState
        icon="map-outline"
        title="The city list didn’t open"
        message="Your phone may be low on space. Free some up and try again."
        action={{ label: 'Try again', onPress: retry }}
      />
    );
  }
  if (cities === null) return <SkeletonList label="Loading cities" heights={[64, 64, 64]} />;
  if (cities.length === 0) {
    const message = /[a-z]/.test(foldText(query))
      ? 'We list capitals and cities of 100,000 people or more. Check the spelling, or try the nearest large city.'
      : 'Type the city’s name in Latin letters, such as Tokyo.';
    return <EmptyState icon="search-outline" title="No city found" message={message} />;
  }
  return (
    <>
      <ListGroup>
        {cities.map((city) => (
          <ListRow
            key={[city.name, city.region, city.country].join()}
            icon="location-outline"
            title={city.name}
            detail={formatCityArea(city)}
            onPress={() => handleCityPress(city)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="secondaryText" align="center">
        Cities from GeoNames, CC BY 4.0
      </Text>
    </>
  );
}

export function CityScreen(): ReactNode {
  const [text, setText] = useState('');
  const query = useDeferredValue(text).trim();
  const search = useCitySearch(query);

  const header = (
    <>
      <NavigationHeader title="Your location" />
      <View style={styles.search}>
        <SearchField label="Search for a city" value={text} onChangeText={setText} autoFocus />
      </View>
    </>
  );
  return (
    <Screen header={header}>
      {query === '' ? <CurrentLocation /> : <SearchResults query={query} search={search} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SCREEN_INSET, paddingVertical: SPACE.xs } });
