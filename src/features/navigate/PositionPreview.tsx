import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LatLng} from '../../domain/geo/coordinates';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {MapPanel} from '../../shared/map/MapPanel';
import {formatArea} from './describePlace';
import {createPinMarker} from './pinMarker';

const MAP_HEIGHT = 280;

export function PositionPreview({position}: {position: LatLng}): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <MapPanel
        accessibilityLabel={t('navigate.new.map')}
        height={MAP_HEIGHT}
        markers={[createPinMarker(t, position)]}
      />
      <AppText variant="heading" isCentered>
        {formatArea(useServices(), position)}
      </AppText>
    </>
  );
}
