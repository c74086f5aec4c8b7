import type {CoreServices} from '../CoreServices';
import {LocationService} from '../location/LocationService';
import {DriveRecorder, type RecorderCore} from './DriveRecorder';

export interface RecordingServices {
  location: LocationService;
  recorder: DriveRecorder;
}

export function createRecordingServices(
  core: RecorderCore & Pick<CoreServices, 'locationProvider'>,
): RecordingServices {
  const location = new LocationService(core);
  return {location, recorder: new DriveRecorder(core, location)};
}
