import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useState, type ReactElement} from 'react';
import {PassedSpots} from '../features/alerts/PassedSpots';
import {SpotAlertBanner} from '../features/alerts/SpotAlertBanner';
import {DashcamPanel} from '../features/clips/DashcamPanel';
import {DriveClips} from '../features/clips/DriveClips';
import {SaveClipButton} from '../features/clips/SaveClipButton';
import {DriveDiscardedScreen} from '../features/drive/DriveDiscardedScreen';
import {DriveResultScreen} from '../features/drive/DriveResultScreen';
import {DriveScreen} from '../features/drive/DriveScreen';
import {ShareCard} from '../features/sharing/ShareCard';
import {NewTrophies} from '../features/trophies/NewTrophies';
import {useServices} from '../services/ServicesContext';
import type {StackRoutes} from './routes';

// A feature imports no other feature, so screens that show several are composed here.

export function DriveRoute(): ReactElement {
  return (
    <DriveScreen
      cameraPanel={<DashcamPanel />}
      saveClipButton={<SaveClipButton />}
      alertBanner={<SpotAlertBanner />}
    />
  );
}

export function DriveResultRoute({
  route,
}: NativeStackScreenProps<StackRoutes, 'DriveResult'>): ReactElement {
  const {driveId, isNew = false} = route.params;
  const {profile} = useServices();
  // A result that is shared by default is published after 10 s, so its toggle comes first.
  const [isShareCardFirst] = useState(isNew && profile.getState().shareByDefault);
  const shareCard = <ShareCard resultType="drive" resultId={driveId} />;
  return (
    <DriveResultScreen driveId={driveId} isNew={isNew} priorityCard={isShareCardFirst && shareCard}>
      <NewTrophies driveId={driveId} />
      {!isShareCardFirst && shareCard}
      <DriveClips driveId={driveId} />
      <PassedSpots driveId={driveId} />
    </DriveResultScreen>
  );
}

export function DriveDiscardedRoute({
  route,
}: NativeStackScreenProps<StackRoutes, 'DriveDiscarded'>): ReactElement {
  const {driveId, distanceKm, durationMs} = route.params;
  return (
    <DriveDiscardedScreen distanceKm={distanceKm} durationMs={durationMs}>
      <DriveClips driveId={driveId} />
    </DriveDiscardedScreen>
  );
}
