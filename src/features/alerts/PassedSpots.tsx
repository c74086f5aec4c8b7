import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {ListRow} from '../../shared/components/ListRow';
import {joinFacts} from '../../shared/format/createFormatter';
import {useFormatter} from '../../shared/format/useFormatter';

const COLLAPSED_ROW_COUNT = 3;
/** `AccidentSpot.accidents` covers this many years, up to `year`. */
const COUNTED_YEAR_COUNT = 3;

/** The accident spots of a drive in the order passed, or nothing when it passed none. */
export function PassedSpots({driveId}: {driveId: string}): ReactElement | null {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  const {passedSpots} = useServices();
  const spots = useMemo(() => passedSpots.list(driveId), [passedSpots, driveId]);
  const [isExpanded, setIsExpanded] = useState(false);
  if (spots.length === 0) {
    return null;
  }
  const visibleSpots = isExpanded ? spots : spots.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card title={t('alerts.passed.title')}>
      {visibleSpots.map(({id, name, accidents, year, enteredAt}) => (
        <ListRow
          key={id}
          icon={TriangleAlert}
          tone="warning"
          title={name}
          caption={joinFacts(
            formatTime(enteredAt),
            t('alerts.passed.accidents', {
              count: accidents,
              firstYear: year - COUNTED_YEAR_COUNT + 1,
              lastYear: year,
            }),
          )}
        />
      ))}
      {visibleSpots.length < spots.length && (
        <Button
          label={t('alerts.passed.showAll', {total: spots.length})}
          variant="link"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <AppText variant="caption" tone="neutral">
        {t('alerts.passed.note')}
      </AppText>
    </Card>
  );
}
