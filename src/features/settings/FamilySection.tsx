import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesContext';
import {Card} from '../../shared/components/Card';
import {SwitchRow} from '../../shared/components/SwitchRow';
import {useToast} from '../../shared/dialog/useToast';

export function FamilySection(): ReactElement {
  const {t} = useTranslation();
  const {profile} = useServices();
  const {trySave} = useToast();
  const isSharedByDefault = useStore(profile, state => state.shareByDefault);
  return (
    <Card title={t('settings.family.title')}>
      <SwitchRow
        icon={Users}
        title={t('settings.family.shareByDefault')}
        caption={t('settings.family.shareByDefaultCaption')}
        isOn={isSharedByDefault}
        onChange={shareByDefault => trySave(() => profile.update({shareByDefault}))}
      />
    </Card>
  );
}
