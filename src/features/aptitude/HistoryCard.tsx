import {useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {AptitudeResult} from '../../domain/aptitude/aptitudeResult';
import type {AptitudeRepository} from '../../services/aptitude/AptitudeRepository';
import {useServices} from '../../services/ServicesContext';
import {useListQuery} from '../../services/storage/useListQuery';
import {useNow} from '../../services/useNow';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {GradeBadge} from '../../shared/components/GradeBadge';
import {ListRow} from '../../shared/components/ListRow';
import {useFormatter} from '../../shared/format/useFormatter';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';

const INITIAL_RESULT_COUNT = 3;
const PAGE_SIZE = 10;

function HistoryRow({result, now}: {result: AptitudeResult; now: number}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDay, formatTime} = useFormatter();
  const isCompact = useCompactLayout();
  const {id, takenAt, grade, cognitionScore, visualScore} = result;
  const title = `${formatDay(takenAt, now)} ${formatTime(takenAt)}`;
  const caption = t('aptitude.history.scores', {cognitionScore, visualScore});
  return (
    <ListRow
      title={title}
      caption={isCompact ? undefined : caption}
      label={[title, t('common.grade', {grade}), caption].join(', ')}
      leading={<GradeBadge grade={grade} />}
      onPress={() => navigation.navigate('AptitudeResult', {resultId: id})}
    />
  );
}

export function HistoryCard(): ReactElement {
  const {t} = useTranslation();
  const now = useNow();
  const [limit, setLimit] = useState(INITIAL_RESULT_COUNT);
  const readPage = useCallback(
    (list: AptitudeRepository) => ({results: list.listNewest({limit}), totalCount: list.count()}),
    [limit],
  );
  const {results, totalCount} = useListQuery(useServices().aptitudeResults, readPage);
  return (
    <Card title={t('aptitude.history.title')}>
      {results.length === 0 && <AppText tone="neutral">{t('aptitude.history.empty')}</AppText>}
      {results.map(result => (
        <HistoryRow key={result.id} result={result} now={now} />
      ))}
      {totalCount > limit && (
        <Button
          label={t('aptitude.history.showMore')}
          variant="link"
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
