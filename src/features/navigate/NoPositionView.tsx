import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PositionProblem} from '../../services/location/usePosition';
import {useServices} from '../../services/ServicesContext';
import {StateView} from '../../shared/components/StateView';
import {usePermissionPrompt} from '../../shared/dialog/usePermissionPrompt';

/** Says why there is no position yet, and offers the permission where that is the cause. */
export function NoPositionView({problem}: {problem: PositionProblem | null}): ReactElement {
  const {t} = useTranslation();
  const obtainPermission = usePermissionPrompt(useServices().permissions);
  const status = problem ?? 'searching';
  return (
    <StateView
      icon={problem === null ? undefined : MapPinOff}
      title={t(`navigate.position.status.${status}`)}
      message={t(`navigate.position.advice.${status}`)}
      action={
        status === 'noPermission' || status === 'approximate'
          ? {
              label: t(`navigate.position.allow.${status}`),
              onPress: () => obtainPermission('location'),
            }
          : undefined
      }
    />
  );
}
