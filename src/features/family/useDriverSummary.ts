import {useTranslation} from 'react-i18next';
import {summarizeWeek, type WeeklySummary} from '../../domain/drive/weeklySummary';
import type {DriveSummary} from '../../domain/family/sharedResults';
import {isStale, type DriverResults} from '../../domain/sharing/driverResults';
import {useNow} from '../../services/useNow';
import {formatDistance, joinFacts} from '../../shared/format/createFormatter';
import {useFormatter} from '../../shared/format/useFormatter';

interface DriverSummary {
  week: WeeklySummary;
  /** "Last shared 28 days ago"; null without a result. */
  lastSharedText: string | null;
  isOutdated: boolean;
  /** "Today 09:40 · 12.3 km" */
  describeDrive(drive: DriveSummary): string;
}

/** The figures and texts that a driver's card and screen have in common. */
export function useDriverSummary({drives, lastSharedAt}: DriverResults): DriverSummary {
  const {t} = useTranslation();
  const {formatAge, formatDay, formatTime} = useFormatter();
  const now = useNow();
  return {
    week: summarizeWeek(drives, now),
    lastSharedText:
      lastSharedAt === null
        ? null
        : t('family.drivers.lastShared', {age: formatAge(lastSharedAt, now)}),
    isOutdated: lastSharedAt !== null && isStale(lastSharedAt, now),
    describeDrive: ({startedAt, distanceKm}) =>
      joinFacts(
        `${formatDay(startedAt, now)} ${formatTime(startedAt)}`,
        formatDistance(distanceKm),
      ),
  };
}
