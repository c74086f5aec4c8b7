import {aptitudeResultSchema, type AptitudeResult} from '../../domain/aptitude/aptitudeResult';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';
import {RecordList} from '../storage/RecordList';

export class AptitudeRepository extends RecordList<AptitudeResult> {
  constructor(storage: KeyValueStorage) {
    super(storage, {
      name: 'aptitudeResults',
      schema: aptitudeResultSchema,
      getTime: result => result.takenAt,
    });
  }

  /** The newest result that is older than `result`. */
  findPrevious({takenAt}: AptitudeResult): AptitudeResult | null {
    const laterCount = this.listNewest({since: takenAt}).length;
    return this.listNewest({limit: laterCount + 1}).at(laterCount) ?? null;
  }
}
