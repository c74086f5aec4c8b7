import {
  aptitudeSummarySchema,
  driveSummarySchema,
  toAptitudeSummary,
  toDriveSummary,
  toRestoredAptitudeResult,
  toRestoredDrive,
  type AptitudeSummary,
  type DriveSummary,
  type ResultType,
} from '../../domain/family/sharedResults';
import type {Unsubscribe} from '../../ports/Unsubscribe';
import {combineSubscriptions} from '../combineSubscriptions';
import type {CoreServices} from '../CoreServices';
import type {RecordList} from '../storage/RecordList';
import type {ResultRef} from './resultRef';

type Shareable = {id: string; shared: boolean};

function saveSharedFlag<Result extends Shareable>(
  list: RecordList<Result>,
  resultId: string,
  shared: boolean,
): void {
  const result = list.get(resultId);
  if (result && result.shared !== shared) {
    list.save({...result, shared});
  }
}

/** Drives and aptitude results behind one interface. */
export class LocalResults {
  constructor(private readonly core: Pick<CoreServices, 'aptitudeResults' | 'drives'>) {}

  /** What the server should hold: null for a result that is private or deleted. */
  getSharedSummary({resultType, resultId}: ResultRef): DriveSummary | AptitudeSummary | null {
    if (resultType === 'drive') {
      const drive = this.core.drives.get(resultId);
      return drive?.shared ? toDriveSummary(drive) : null;
    }
    const result = this.core.aptitudeResults.get(resultId);
    return result?.shared ? toAptitudeSummary(result) : null;
  }

  isShared(ref: ResultRef): boolean {
    return this.getSharedSummary(ref) !== null;
  }

  setShared({resultType, resultId}: ResultRef, isShared: boolean): void {
    if (resultType === 'drive') {
      saveSharedFlag(this.core.drives, resultId, isShared);
    } else {
      saveSharedFlag(this.core.aptitudeResults, resultId, isShared);
    }
  }

  /** Reads every result. */
  listShared(): ResultRef[] {
    const toRefs = (resultType: ResultType, results: Shareable[]): ResultRef[] =>
      results.filter(({shared}) => shared).map(({id}) => ({resultType, resultId: id}));
    return [
      ...toRefs('drive', this.core.drives.listNewest()),
      ...toRefs('aptitude', this.core.aptitudeResults.listNewest()),
    ];
  }

  /** Saves the data of a server document. A result that the phone has keeps its details. */
  restore(resultType: ResultType, data: unknown): void {
    const {aptitudeResults, drives} = this.core;
    if (resultType === 'drive') {
      const drive = toRestoredDrive(driveSummarySchema.parse(data));
      drives.save({...(drives.get(drive.id) ?? drive), shared: true});
    } else {
      const result = toRestoredAptitudeResult(aptitudeSummarySchema.parse(data));
      aptitudeResults.save({...(aptitudeResults.get(result.id) ?? result), shared: true});
    }
  }

  subscribe(listener: () => void): Unsubscribe {
    return combineSubscriptions(
      this.core.drives.revision.subscribe(listener),
      this.core.aptitudeResults.revision.subscribe(listener),
    );
  }
}
