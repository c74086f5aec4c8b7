import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Fix} from '../../domain/drive/sensorData';
import type {LatLng} from '../../domain/geo/coordinates';
import {formatLength} from '../../domain/navigation/displayedPosition';
import type {PlaceGenre} from '../../domain/places/place';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {ListCard} from '../../shared/components/ListRow';
import {NumberBadge} from '../../shared/components/NumberBadge';
import {StateView} from '../../shared/components/StateView';
import {MapPanel} from '../../shared/map/MapPanel';
import {SPACING} from '../../shared/theme/metrics';
import {formatPlaceName} from './describePlace';
import {DirectionsIcon} from './DirectionsIcon';
import {FixNotice} from './FixNotice';
import {PLACE_ICONS} from './placeIcons';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 15;
const MAP_HEIGHT = 220;

interface NearbyResultsProps {
  genre: PlaceGenre;
  fix: Fix;
  onOpenDirections: (destination: LatLng) => void;
}

/** The nearest places of `genre`, numbered alike on the map and in the list. */
export function NearbyResults({genre, fix, onOpenDirections}: NearbyResultsProps): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const {lat, lng} = fix;
  const places = useMemo(
    () => services.gazetteer.searchByGenre(genre, {lat, lng}),
    [services, genre, lat, lng],
  );
  const visiblePlaces = places.slice(0, visibleCount);

  if (places.length === 0) {
    return (
      <>
        <FixNotice fix={fix} />
        <StateView
          icon={PLACE_ICONS[genre]}
          tone="neutral"
          title={t('navigate.nearby.emptyTitle')}
          message={t('navigate.nearby.emptyMessage')}
        />
      </>
    );
  }
  return (
    <View style={styles.results}>
      <FixNotice fix={fix} />
      <MapPanel
        accessibilityLabel={t('navigate.nearby.map', {genre: t(`navigate.kind.${genre}`)})}
        height={MAP_HEIGHT}
        currentPosition={fix}
        markers={visiblePlaces.map((place, index) => ({
          id: place.id,
          position: place,
          tone: 'primary',
          label: String(index + 1),
          accessibilityLabel: formatPlaceName(services, place),
        }))}
      />
      {visiblePlaces.map((place, index) => (
        <ListCard
          key={place.id}
          leading={<NumberBadge value={index + 1} />}
          title={formatPlaceName(services, place)}
          caption={t('navigate.nearby.offset', {
            distance: formatLength(place.distanceM),
            direction: t(`navigate.direction.${place.direction}`),
          })}
          trailing={<DirectionsIcon />}
          onPress={() => onOpenDirections(place)}
        />
      ))}
      {visibleCount < places.length && (
        <Button
          label={t('navigate.nearby.showMore')}
          variant="link"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      <AppText variant="caption" tone="neutral" isCentered>
        {t('navigate.nearby.incomplete')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  results: {gap: SPACING.md},
});
