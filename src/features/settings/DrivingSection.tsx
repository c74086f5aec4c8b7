import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {DRIVE_MODES} from '../../domain/drive/drive';
import {useServices} from '../../services/ServicesContext';
import {Card} from '../../shared/components/Card';
import {SwitchRow} from '../../shared/components/SwitchRow';
import {useToast} from '../../shared/dialog/useToast';
import {ChoiceSetting} from './ChoiceSetting';
import {useSetting} from './useSetting';
import {VoiceSetting} from './VoiceSetting';

export function DrivingSection(): ReactElement {
  const {t} = useTranslation();
  const {profile} = useServices();
  const {trySave} = useToast();
  const [defaultMode, setDefaultMode] = useSetting('defaultMode');
  const hasSpotAlerts = useStore(profile, state => state.spotAlerts);
  return (
    <Card title={t('settings.driving.title')}>
      <ChoiceSetting
        title={t('settings.driving.defaultMode')}
        options={DRIVE_MODES.map(mode => ({value: mode, label: t(`common.mode.${mode}`)}))}
        selectedValue={defaultMode}
        onSelect={setDefaultMode}
      />
      <SwitchRow
        icon={TriangleAlert}
        tone="warning"
        title={t('settings.driving.spotAlerts')}
        isOn={hasSpotAlerts}
        onChange={spotAlerts => trySave(() => profile.update({spotAlerts}))}
      />
      <VoiceSetting />
    </Card>
  );
}
