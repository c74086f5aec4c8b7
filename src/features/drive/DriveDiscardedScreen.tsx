import {useNavigation} from '@react-navigation/native';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../shared/components/Button';
import {Chip} from '../../shared/components/Chip';
import {EmergencyChip} from '../../shared/components/EmergencyChip';
import {Screen} from '../../shared/components/Screen';
import {StateView} from '../../shared/components/StateView';
import {formatDistance, formatStopwatch, joinFacts} from '../../shared/format/createFormatter';

interface DriveDiscardedScreenProps {
  distanceKm: number;
  durationMs: number;
  /** The clips that the drive leaves behind. */
  children: ReactNode;
}

export function DriveDiscardedScreen({
  distanceKm,
  durationMs,
  children,
}: DriveDiscardedScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // A drive of 0.97 km must not be shown as the 1.0 km that would have been enough.
  const shownDistanceKm = distanceKm < 1 ? Math.min(distanceKm, 0.9) : distanceKm;
  return (
    <Screen
      title={t('drive.result.title')}
      onBack={navigation.goBack}
      accessory={<EmergencyChip />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <StateView
        icon={TimerOff}
        tone="warning"
        title={t('drive.discarded.title')}
        message={t('drive.discarded.message')}>
        <Chip
          tone="neutral"
          label={joinFacts(formatDistance(shownDistanceKm), formatStopwatch(durationMs))}
        />
      </StateView>
      {children}
    </Screen>
  );
}
