import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Destination} from '../../domain/navigation/destination';
import {useServices} from '../../services/ServicesContext';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {IconButton} from '../../shared/components/IconButton';
import {ListRow} from '../../shared/components/ListRow';
import {SPACING} from '../../shared/theme/metrics';
import {formatArea} from './describePlace';
import {DirectionsIcon} from './DirectionsIcon';
import {useEditDestination} from './useEditDestination';

/** Keeps the genre search within reach below a long list. */
const COLLAPSED_ROW_COUNT = 4;

interface SavedDestinationsProps {
  destinations: readonly Destination[];
  onOpenDirections: (destination: Destination) => void;
}

export function SavedDestinations({
  destinations,
  onOpenDirections,
}: SavedDestinationsProps): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const editDestination = useEditDestination();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDestinations = destinations.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT);
  return (
    <Card title={t('navigate.saved.title')} style={styles.card}>
      {visibleDestinations.map(destination => (
        <View key={destination.id} style={styles.row}>
          <View style={styles.destination}>
            <ListRow
              icon={destination.isHome ? House : MapPin}
              tone={destination.isHome ? 'success' : 'primary'}
              title={destination.label}
              caption={formatArea(services, destination)}
              label={t('navigate.saved.directionsTo', {label: destination.label})}
              trailing={<DirectionsIcon />}
              onPress={() => onOpenDirections(destination)}
            />
          </View>
          <IconButton
            icon={Pencil}
            tone="neutral"
            label={t('navigate.saved.edit', {label: destination.label})}
            onPress={() => editDestination(destination)}
          />
        </View>
      ))}
      {destinations.length > COLLAPSED_ROW_COUNT && (
        <Button
          label={
            isExpanded
              ? t('navigate.saved.showFewer')
              : t('navigate.saved.showAll', {total: destinations.length})
          }
          variant="link"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, paddingVertical: SPACING.md, paddingRight: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  destination: {flex: 1},
});
