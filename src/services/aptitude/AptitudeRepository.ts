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
}
