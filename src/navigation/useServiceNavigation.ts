import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useServices} from '../services/ServicesContext';

/** Opens the result of a drive however it ended, and the driver of a pressed notification. */
export function useServiceNavigation(): void {
  const navigation = useNavigation();
  const {recorder, family} = useServices();
  const outcome = useStore(recorder.store, state => state.outcome);

  useEffect(() => {
    if (outcome === null) {
      return;
    }
    const {id: driveId, distanceKm, startedAt, endedAt} = outcome.drive;
    if (outcome.status === 'done') {
      navigation.navigate('DriveResult', {driveId, isNew: true});
    } else {
      navigation.navigate('DriveDiscarded', {driveId, distanceKm, durationMs: endedAt - startedAt});
    }
    recorder.acknowledgeOutcome();
  }, [navigation, outcome, recorder]);

  useEffect(
    () =>
      family.notifications.onPress(driverId => {
        if (driverId === null) {
          navigation.navigate('Tabs', {screen: 'Family'}, {pop: true});
        } else {
          navigation.navigate('WatchedDriver', {driverId});
        }
      }),
    [family, navigation],
  );
}
