import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LatLng} from '../../domain/geo/coordinates';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {MapPanel} from '../../shared/map/MapPanel';
import {formatArea} from './describePlace';
import {createPinMarker} from './pinMarker';

interface PositionPreviewProps {
  position: LatLng;
  mapHeight: number;
}

export function PositionPreview({position, mapHeight}: PositionPreviewProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <MapPanel
        accessibilityLabel={t('navigate.new.map')}
        height={mapHeight}
        markers={[createPinMarker(t, position)]}
      />
      <AppText variant="heading" isCentered>
        {formatArea(useServices(), position)}
      </AppText>
    </>
  );
}
