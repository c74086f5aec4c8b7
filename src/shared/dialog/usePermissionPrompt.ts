import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import type {
  PermissionGateway,
  PermissionName,
  PermissionStatus,
} from '../../ports/PermissionGateway';
import {useDialog} from './useDialog';

const ICONS = {location: MapPin, camera: Camera, notifications: Bell};

/** With `openedSettings`, a system screen is now in front of the app. */
export type PromptOutcome = 'accepted' | 'declined' | 'openedSettings';

/**
 * Returns a function that obtains a permission. It gives the reason before the system prompt, and
 * links to Settings when the prompt cannot grant it.
 */
export function usePermissionPrompt(
  permissions: PermissionGateway,
): (name: PermissionName) => Promise<PromptOutcome> {
  const {t} = useTranslation();
  const {confirm} = useDialog();

  function explainReason(name: PermissionName): Promise<boolean> {
    return confirm({
      icon: ICONS[name],
      title: t(`permissions.${name}.title`),
      message: t(`permissions.${name}.reason`),
      confirmLabel: t('permissions.continue'),
      cancelLabel: t('permissions.notNow'),
    });
  }

  async function offerSettings(
    name: PermissionName,
    status: PermissionStatus,
  ): Promise<PromptOutcome> {
    const isApproximate = status === 'approximate';
    const isAccepted = await confirm({
      icon: ICONS[name],
      tone: 'warning',
      title: t(
        isApproximate ? 'permissions.approximate.title' : `permissions.${name}.blockedTitle`,
      ),
      message: t(isApproximate ? 'permissions.approximate.message' : `permissions.${name}.blocked`),
      confirmLabel: t('permissions.openSettings'),
      cancelLabel: t('permissions.notNow'),
    });
    if (!isAccepted) {
      return 'declined';
    }
    await permissions.openSettings();
    return 'openedSettings';
  }

  return async function obtainPermission(name) {
    let status = await permissions.check(name);
    if (status === 'denied') {
      if (!(await explainReason(name))) {
        return 'declined';
      }
      status = await permissions.request(name);
    }
    return status === 'granted' ? 'accepted' : offerSettings(name, status);
  };
}
