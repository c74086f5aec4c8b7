import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Drive} from '../../domain/drive/drive';
import {MINUTE_MS} from '../../domain/units';
import {Banner} from '../../shared/components/Banner';

/** Says how the drive ended, unless the user stopped it, and how much of it was not scored. */
export function DriveNotices({drive}: {drive: Drive}): ReactElement {
  const {t} = useTranslation();
  const {endReason, score, missingMotionMs} = drive;
  const missingMinutes = Math.round(missingMotionMs / MINUTE_MS);
  return (
    <>
      {endReason !== 'user' && (
        <Banner
          icon={Info}
          tone={endReason === 'interrupted' ? 'warning' : 'primary'}
          message={t(`drive.endReason.${endReason}`)}
        />
      )}
      {score !== null && missingMinutes > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={t('drive.result.missingMotion', {count: missingMinutes})}
        />
      )}
    </>
  );
}
