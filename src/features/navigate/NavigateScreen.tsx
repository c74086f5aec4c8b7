import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesContext';
import {Chip} from '../../shared/components/Chip';
import {Screen} from '../../shared/components/Screen';
import type {PromptOutcome} from '../../shared/dialog/usePermissionPrompt';
import {HomeButton} from './HomeButton';
import {NearbySearch} from './NearbySearch';
import {SavedDestinations} from './SavedDestinations';
import {ScoreSwitch} from './ScoreSwitch';
import {useGoogleMaps} from './useGoogleMaps';

interface NavigateScreenProps {
  /** Asks what a drive needs and starts it. This screen unmounts when the drive starts. */
  onStartScoredTrip: () => Promise<PromptOutcome>;
}

export function NavigateScreen({onStartScoredTrip}: NavigateScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const destinations = useStore(useServices().destinations.store, state => state.destinations);
  const {openDirections, openSearch} = useGoogleMaps(onStartScoredTrip);
  const home = destinations.find(({isHome}) => isHome);
  return (
    <Screen
      title={t('common.tabs.navigate')}
      accessory={
        <Chip
          label={t('navigate.add')}
          icon={Plus}
          onPress={() => navigation.navigate('AddDestination')}
        />
      }>
      <HomeButton
        hasHome={home !== undefined}
        onPress={() =>
          home ? openDirections(home) : navigation.navigate('AddDestination', {isHome: true})
        }
      />
      <ScoreSwitch />
      {destinations.length > 0 && (
        <SavedDestinations destinations={destinations} onOpenDirections={openDirections} />
      )}
      <NearbySearch onOpenDirections={openDirections} onOpenSearch={openSearch} />
    </Screen>
  );
}
