import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {RECENT_DRIVE_COUNT, type DriverResults} from '../../domain/sharing/driverResults';
import {Banner} from '../../shared/components/Banner';
import {Card} from '../../shared/components/Card';
import {ScoreSummary} from '../../shared/components/ScoreSummary';
import {ScoreTrend} from '../../shared/components/ScoreTrend';
import {AppText} from '../../shared/components/AppText';
import {ScoreChart} from './ScoreChart';
import {useDriverSummary} from './useDriverSummary';

/** The latest drive, and the chart once there are two scores. */
export function ScoreCards({results}: {results: DriverResults}): ReactElement {
  const {t} = useTranslation();
  const {week, lastSharedText, isOutdated, describeDrive} = useDriverSummary(results);
  const latestDrive = results.drives.at(0);
  const points = results.drives
    .slice(0, RECENT_DRIVE_COUNT)
    .flatMap(({startedAt, score}) => (score === null ? [] : [{startedAt, score}]))
    .reverse();
  return (
    <>
      {isOutdated && lastSharedText !== null && (
        <Banner icon={Clock} tone="warning" message={lastSharedText} />
      )}
      <Card title={t('family.driver.latestDrive')}>
        {latestDrive ? (
          <ScoreSummary score={latestDrive.score} caption={describeDrive(latestDrive)}>
            <ScoreTrend {...week} />
          </ScoreSummary>
        ) : (
          <AppText tone="neutral">{t('family.drivers.noDrives')}</AppText>
        )}
      </Card>
      {points.length >= 2 && (
        <Card title={t('family.driver.scores')}>
          <ScoreChart points={points} />
        </Card>
      )}
    </>
  );
}
