import VolumeX from 'lucide-react-native/icons/volume-x';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {DriveMode} from '../../domain/drive/drive';
import {useServices} from '../../services/ServicesContext';
import {useDialog} from '../../shared/dialog/useDialog';
import {usePermissionPrompt, type PromptOutcome} from '../../shared/dialog/usePermissionPrompt';
import {useToast} from '../../shared/dialog/useToast';

type StartDrive = (
  mode: DriveMode,
  options?: {isNavigationHandOff: boolean},
) => Promise<PromptOutcome>;

/** Returns a function that asks what a drive needs, and starts it when the user accepts. */
export function useStartDrive(confirmDashcamStart: () => Promise<boolean>): StartDrive {
  const {t} = useTranslation();
  const {permissions, recorder, speech, voice} = useServices();
  const obtainPermission = usePermissionPrompt(permissions);
  const {confirm} = useDialog();
  const toast = useToast();
  const isStarting = useRef(false);

  async function confirmVoice(): Promise<PromptOutcome> {
    if (await voice.hasVoice()) {
      return 'accepted';
    }
    const shouldInstall = await confirm({
      icon: VolumeX,
      tone: 'warning',
      title: t('drive.noVoice.title'),
      message: t('drive.noVoice.message'),
      confirmLabel: t('drive.noVoice.install'),
      cancelLabel: t('drive.noVoice.skip'),
    });
    if (!shouldInstall) {
      return 'accepted';
    }
    await speech.requestVoiceInstall();
    return 'openedSettings';
  }

  async function confirmDashcam(): Promise<PromptOutcome> {
    const outcome = await obtainPermission('camera');
    return outcome === 'accepted' && !(await confirmDashcamStart()) ? 'declined' : outcome;
  }

  async function confirmRequirements(mode: DriveMode): Promise<PromptOutcome> {
    let outcome = await obtainPermission('location');
    if (outcome === 'accepted' && mode === 'dashcam') {
      outcome = await confirmDashcam();
    }
    return outcome === 'accepted' ? confirmVoice() : outcome;
  }

  return async function startDrive(mode, options) {
    if (isStarting.current) {
      return 'declined';
    }
    isStarting.current = true;
    try {
      const outcome = await confirmRequirements(mode);
      if (outcome === 'accepted') {
        const result = await recorder.startDrive(mode, options);
        if (result !== 'started') {
          toast.showFailure(t(`drive.startFailed.${result}`));
        }
      }
      return outcome;
    } finally {
      isStarting.current = false;
    }
  };
}
