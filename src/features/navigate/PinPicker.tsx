import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {LatLng} from '../../domain/geo/coordinates';
import {usePosition} from '../../services/location/usePosition';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Screen} from '../../shared/components/Screen';
import {MapPanel} from '../../shared/map/MapPanel';
import {SPACING} from '../../shared/theme/metrics';
import {formatArea} from './describePlace';
import type {PickerProps} from './picker';
import {createPinMarker} from './pinMarker';

/** The map's height until the first layout. */
const ESTIMATED_MAP_HEIGHT = 400;

export function PinPicker({title, onBack, onPick}: PickerProps): ReactElement {
  const {t} = useTranslation();
  const services = useServices();
  const {fix} = usePosition();
  const [pin, setPin] = useState<LatLng | null>(null);
  const [mapHeight, setMapHeight] = useState(ESTIMATED_MAP_HEIGHT);
  return (
    <Screen
      title={title}
      onBack={onBack}
      isScrollable={false}
      footer={
        <>
          <AppText aria-live="polite" variant="bodyStrong" isCentered>
            {pin === null ? t('navigate.new.pinPrompt') : formatArea(services, pin)}
          </AppText>
          <Button
            label={t('navigate.new.usePlace')}
            isDisabled={pin === null}
            onPress={() => pin && onPick(pin)}
          />
        </>
      }>
      <View
        style={styles.map}
        onLayout={({nativeEvent}) => setMapHeight(nativeEvent.layout.height || mapHeight)}>
        <MapPanel
          accessibilityLabel={t('navigate.new.map')}
          height={mapHeight}
          currentPosition={fix}
          markers={pin === null ? [] : [createPinMarker(t, pin)]}
          onPressPosition={setPin}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1, marginHorizontal: SPACING.lg, overflow: 'hidden'},
});
