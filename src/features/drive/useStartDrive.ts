import VolumeX from 'lucide-react-native/icons/volume-x';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {DriveMode} from '../../domain/drive/drive';
import {useServices} from '../../services/ServicesContext';
import {useDialog} from '../../shared/dialog/useDialog';
import {usePermissionPrompt} from '../../shared/dialog/usePermissionPrompt';
import {useToast} from '../../shared/dialog/useToast';

type StartDrive = (mode: DriveMode, options?: {isNavigationHandOff: boolean}) => Promise<boolean>;

/** Returns a function that asks what a drive needs, starts it, and resolves to whether it did. */
export function useStartDrive(confirmDashcamStart: () => Promise<boolean>): StartDrive {
  const {t} = useTranslation();
  const {permissions, recorder, speech, voice} = useServices();
  const obtainPermission = usePermissionPrompt(permissions);
  const {confirm} = useDialog();
  const toast = useToast();
  const isStarting = useRef(false);

  /** Resolves to false when the user leaves to install a voice. */
  async function confirmVoice(): Promise<boolean> {
    if (await voice.hasVoice()) {
      return true;
    }
    const shouldInstall = await confirm({
      icon: VolumeX,
      tone: 'warning',
      title: t('drive.noVoice.title'),
      message: t('drive.noVoice.message'),
      confirmLabel: t('drive.noVoice.install'),
      cancelLabel: t('drive.noVoice.skip'),
    });
    if (shouldInstall) {
      await speech.requestVoiceInstall();
    }
    return !shouldInstall;
  }

  async function confirmRequirements(mode: DriveMode): Promise<boolean> {
    if (!(await obtainPermission('location'))) {
      return false;
    }
    if (
      mode === 'dashcam' &&
      !((await obtainPermission('camera')) && (await confirmDashcamStart()))
    ) {
      return false;
    }
    return confirmVoice();
  }

  return async function startDrive(mode, options) {
    if (isStarting.current) {
      return false;
    }
    isStarting.current = true;
    try {
      if (!(await confirmRequirements(mode))) {
        return false;
      }
      const result = await recorder.startDrive(mode, options);
      if (result !== 'started') {
        toast.showFailure(t(`drive.startFailed.${result}`));
      }
      return result === 'started';
    } finally {
      isStarting.current = false;
    }
  };
}
