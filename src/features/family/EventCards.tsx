import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EVENT_TYPES} from '../../domain/drive/drive';
import type {DriveSummary} from '../../domain/family/sharedResults';
import {
  RECENT_DRIVE_COUNT,
  sumEventCounts,
  type DriverResults,
} from '../../domain/sharing/driverResults';
import {Card} from '../../shared/components/Card';
import {EventBreakdown} from '../../shared/components/EventBreakdown';
import {ListRow} from '../../shared/components/ListRow';
import {ScoreRing} from '../../shared/components/ScoreRing';
import {joinFacts} from '../../shared/format/createFormatter';
import {useFormatter} from '../../shared/format/useFormatter';
import {useDriverSummary} from './useDriverSummary';

/** The event counts of the recent drives: in total, and drive by drive. */
export function EventCards({results}: {results: DriverResults}): ReactElement {
  const {t} = useTranslation();
  const {formatVerdict} = useFormatter();
  const {describeDrive} = useDriverSummary(results);
  const drives = results.drives.slice(0, RECENT_DRIVE_COUNT);

  function describeOutcome({score, eventCounts}: DriveSummary): string {
    const events = EVENT_TYPES.filter(type => eventCounts[type] > 0).map(type =>
      t('family.driver.eventCount', {event: t(`common.event.${type}`), value: eventCounts[type]}),
    );
    return `${formatVerdict(score)}\n${joinFacts(...events)}`.trim();
  }

  return (
    <>
      {drives.length > 0 && (
        <Card title={t('family.driver.events', {count: drives.length})}>
          <EventBreakdown counts={sumEventCounts(drives)} />
        </Card>
      )}
      {drives.length > 1 && (
        <Card title={t('family.driver.recentDrives')}>
          {drives.map(drive => (
            <ListRow
              key={drive.resultId}
              title={describeDrive(drive)}
              caption={describeOutcome(drive)}
              leading={<ScoreRing score={drive.score} size="small" />}
            />
          ))}
        </Card>
      )}
    </>
  );
}
