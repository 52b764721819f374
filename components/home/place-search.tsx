import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useServices } from '@/components/app-context';
import { colors } from '@/components/theme';
import { Spinner } from '@/components/ui/icon';
import { DividedRows, ListRow, PressableRow } from '@/components/ui/list';
import { surfaces } from '@/components/ui/surfaces';
import { parseCoordinates } from '@/domain/places/coordinates';

import type { Pin } from './pin';
import { SearchField } from './search-field';
import { StreetSearchRow } from './street-search-row';
import { useDeviceLocation } from './use-device-location';

interface PlaceSearchProps {
  /** Whether the results are shown below the field. */
  isExpanded: boolean;
  onExpand: () => void;
  onSelect: (pin: Pin) => void;
}

function LocationRow({ onFound }: { onFound: (pin: Pin) => void }): ReactElement {
  const { isLocating, failureMessage, locateDevice } = useDeviceLocation(onFound);
  return (
    <PressableRow
      glyph={LocateFixed}
      color="accent"
      title="Use my location"
      detail={failureMessage ?? 'Or type the name of your town'}
      accessory={isLocating && <Spinner />}
      isDisabled={isLocating}
      onPress={locateDevice}
    />
  );
}

function NoResultsRow({ query }: { query: string }): ReactElement {
  return parseCoordinates(query).status === 'out-of-range' ? (
    <ListRow
      glyph={SearchX}
      title="Those coordinates are out of range"
      detail="Latitude comes first, up to 90. Longitude goes up to 180."
    />
  ) : (
    <ListRow
      glyph={SearchX}
      title="No town by that name"
      detail="Check the spelling, or try a larger town nearby."
    />
  );
}

export function PlaceSearch({ isExpanded, onExpand, onSelect }: PlaceSearchProps): ReactElement {
  const { cityIndex } = useServices();
  const [query, setQuery] = useState('');
  const places = useMemo(() => cityIndex.searchPlaces(query), [cityIndex, query]);
  const hasQuery = query.trim() !== '';

  return (
    <View style={[surfaces.panel, styles.panel]}>
      <SearchField
        query={query}
        autoFocus={isExpanded}
        onFocus={onExpand}
        onChangeQuery={(newQuery) => {
          setQuery(newQuery);
          onExpand();
        }}
        onSubmitEditing={() => places[0] && onSelect(places[0])}
      />
      {isExpanded && (
        <ScrollView keyboardShouldPersistTaps="handled">
          <DividedRows>
            {places.map((place) => (
              <PressableRow
                key={`${place.label} ${place.lat}`}
                glyph={MapPin}
                title={place.name}
                detail={place.region}
                onPress={() => onSelect(place)}
              />
            ))}
            {hasQuery && places.length === 0 && <NoResultsRow query={query} />}
            {hasQuery ? (
              <StreetSearchRow key={query} query={query} onFound={onSelect} />
            ) : (
              <LocationRow onFound={onSelect} />
            )}
          </DividedRows>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, overflow: 'hidden', backgroundColor: colors.surface },
});
