import {useCallback, type ReactElement, type ReactNode} from 'react';
import type {AptitudeResult} from '../../domain/aptitude/aptitudeResult';
import type {AptitudeRepository} from '../../services/aptitude/AptitudeRepository';
import {useServices} from '../../services/ServicesContext';
import {useListQuery} from '../../services/storage/useListQuery';
import {Entrance} from '../../shared/animations/Entrance';
import {Disclaimer} from './Disclaimer';
import {GradeCard} from './GradeCard';
import {ScoresCard} from './ScoresCard';

interface ResultCardsProps {
  result: AptitudeResult;
  /** Shown below the scores. */
  children?: ReactNode;
}

/** The grade and the scores, each compared with the check before. */
export function ResultCards({result, children}: ResultCardsProps): ReactElement {
  const findPrevious = useCallback(
    (results: AptitudeRepository) => results.findPrevious(result),
    [result],
  );
  const previous = useListQuery(useServices().aptitudeResults, findPrevious);
  return (
    <>
      <Entrance index={0}>
        <GradeCard result={result} previous={previous} />
      </Entrance>
      <Entrance index={1}>
        <ScoresCard result={result} previous={previous} />
      </Entrance>
      {children}
      <Disclaimer />
    </>
  );
}
