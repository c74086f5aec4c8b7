import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import type {DriveMode} from '../../domain/drive/drive';
import {useServices} from '../../services/ServicesContext';
import {useNow} from '../../services/useNow';
import {Entrance} from '../../shared/animations/Entrance';
import {OfflineBanner} from '../../shared/components/OfflineBanner';
import {Screen} from '../../shared/components/Screen';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';
import {EmergencyCard} from './EmergencyCard';
import {FeatureTiles} from './FeatureTiles';
import {Greeting} from './Greeting';
import {LastScoreCard} from './LastScoreCard';
import {StartDriveCard} from './StartDriveCard';
import {UnsavedDriveBanner} from './UnsavedDriveBanner';

export function HomeScreen({
  onStartDrive,
}: {
  onStartDrive: (mode: DriveMode) => void;
}): ReactElement {
  const now = useNow();
  const isCompact = useCompactLayout();
  const {isOnline} = useStore(useServices().connectivity);
  return (
    <Screen>
      <Greeting now={now} />
      <UnsavedDriveBanner />
      <Entrance index={0}>
        <StartDriveCard onStartDrive={onStartDrive} />
      </Entrance>
      {/* Large text would push Emergency two screens down, so it then comes first. */}
      {isCompact && <EmergencyCard />}
      <Entrance index={1}>
        <LastScoreCard now={now} />
      </Entrance>
      {!isCompact && (
        <Entrance index={2}>
          <EmergencyCard />
        </Entrance>
      )}
      <Entrance index={3}>
        <FeatureTiles />
      </Entrance>
      {!isOnline && <OfflineBanner />}
    </Screen>
  );
}
