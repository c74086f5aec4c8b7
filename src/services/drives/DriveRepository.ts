import {
  driveDetailSchema,
  driveSchema,
  type Drive,
  type DriveDetail,
} from '../../domain/drive/drive';
import type {KeyValueStorage} from '../../ports/KeyValueStorage';
import {RecordList} from '../storage/RecordList';
import {eraseRecord, readRecord, writeRecord} from '../storage/records';

const DETAIL_KEY_PREFIX = 'drives/detail/';

export class DriveRepository extends RecordList<Drive> {
  constructor(storage: KeyValueStorage) {
    super(storage, {name: 'drives', schema: driveSchema, getTime: drive => drive.startedAt});
  }

  /** Null for a drive restored from another phone. */
  getDetail(driveId: string): DriveDetail | null {
    return readRecord(this.storage, DETAIL_KEY_PREFIX + driveId, driveDetailSchema);
  }

  saveWithDetail(drive: Drive, detail: DriveDetail): void {
    writeRecord(this.storage, DETAIL_KEY_PREFIX + drive.id, detail);
    this.save(drive);
  }

  override remove(driveId: string): void {
    eraseRecord(this.storage, DETAIL_KEY_PREFIX + driveId);
    super.remove(driveId);
    this.storage.trim();
  }
}
