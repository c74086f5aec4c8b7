import {useStore} from 'zustand';
import {DRIVE_MODES, type DriveMode} from '../../domain/drive/drive';
import {useServices} from '../ServicesContext';

/** Without the camera only Pocket mode is offered. A camera not yet asked for still counts. */
export function useAvailableModes(): {modes: readonly DriveMode[]; defaultMode: DriveMode} {
  const {permissions, settings} = useServices();
  const cameraStatus = useStore(permissions.statuses, statuses => statuses.camera);
  const defaultMode = useStore(settings, state => state.defaultMode);
  return cameraStatus === 'blocked' || cameraStatus === 'unavailable'
    ? {modes: ['pocket'], defaultMode: 'pocket'}
    : {modes: DRIVE_MODES, defaultMode};
}
