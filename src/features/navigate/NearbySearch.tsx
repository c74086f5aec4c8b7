import Search from 'lucide-react-native/icons/search';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LatLng} from '../../domain/geo/coordinates';
import type {PlaceGenre} from '../../domain/places/place';
import {usePosition} from '../../services/location/usePosition';
import {Button} from '../../shared/components/Button';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {GenreGrid} from './GenreGrid';
import {NearbyResults} from './NearbyResults';
import {NoPositionView} from './NoPositionView';

interface NearbySearchProps {
  onOpenDirections: (destination: LatLng) => void;
  onOpenSearch: (query: string) => void;
}

export function NearbySearch({onOpenDirections, onOpenSearch}: NearbySearchProps): ReactElement {
  const {t} = useTranslation();
  const [genre, setGenre] = useState<PlaceGenre>('fuel');
  const {fix, problem} = usePosition();
  return (
    <>
      <SectionLabel>{t('navigate.nearby.title')}</SectionLabel>
      <GenreGrid selectedGenre={genre} onSelect={setGenre} />
      {fix === null || problem === 'noPermission' ? (
        <NoPositionView problem={problem} />
      ) : (
        <NearbyResults key={genre} genre={genre} fix={fix} onOpenDirections={onOpenDirections} />
      )}
      <Button
        label={t('navigate.nearby.searchMaps')}
        variant="tinted"
        icon={Search}
        onPress={() => onOpenSearch(t(`navigate.kind.${genre}`))}
      />
    </>
  );
}
