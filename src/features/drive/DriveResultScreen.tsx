import {useNavigation} from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import {useCallback, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {calculatePointsLost} from '../../domain/drive/scoring';
import type {DriveRepository} from '../../services/drives/DriveRepository';
import {useServices} from '../../services/ServicesContext';
import {useListQuery} from '../../services/storage/useListQuery';
import {Entrance} from '../../shared/animations/Entrance';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {EventBreakdown} from '../../shared/components/EventBreakdown';
import {EmergencyChip} from '../../shared/components/EmergencyChip';
import {Screen} from '../../shared/components/Screen';
import {StateView} from '../../shared/components/StateView';
import {DeleteDriveButton} from './DeleteDriveButton';
import {DriveNotices} from './DriveNotices';
import {RouteSketch} from './RouteSketch';
import {ScoreCard} from './ScoreCard';

interface DriveResultScreenProps {
  driveId: string;
  /** True straight after the drive. */
  isNew: boolean;
  /** A card that must be seen without scrolling, shown below the score. */
  priorityCard: ReactNode;
  /** The cards of other features, shown below the breakdown. */
  children: ReactNode;
}

export function DriveResultScreen({
  driveId,
  isNew,
  priorityCard,
  children,
}: DriveResultScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const findDrive = useCallback((drives: DriveRepository) => drives.get(driveId), [driveId]);
  const drive = useListQuery(useServices().drives, findDrive);
  return (
    <Screen
      title={t('drive.result.title')}
      onBack={navigation.goBack}
      accessory={<EmergencyChip />}>
      {drive === null ? (
        <StateView icon={Route} tone="neutral" title={t('drive.result.deleted')} />
      ) : (
        <>
          <Entrance index={0}>
            <ScoreCard drive={drive} />
          </Entrance>
          {priorityCard}
          <DriveNotices drive={drive} />
          <RouteSketch driveId={driveId} />
          <Entrance index={2}>
            <Card>
              <EventBreakdown
                counts={drive.eventCounts}
                pointsLost={
                  drive.score === null
                    ? undefined
                    : calculatePointsLost(drive.eventCounts, drive.score)
                }
              />
            </Card>
          </Entrance>
          {children}
          {isNew && <Button label={t('common.done')} onPress={navigation.goBack} />}
          <DeleteDriveButton drive={drive} />
        </>
      )}
    </Screen>
  );
}
