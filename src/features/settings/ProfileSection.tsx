import {useNavigation} from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Shield from 'lucide-react-native/icons/shield';
import Truck from 'lucide-react-native/icons/truck';
import User from 'lucide-react-native/icons/user';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {PHONE_FIELD_NAMES} from '../../services/account/profileStore';
import {useServices} from '../../services/ServicesContext';
import {Card} from '../../shared/components/Card';
import {ListCard, ListRow} from '../../shared/components/ListRow';

const PHONE_ICONS = {insurerPhone: Shield, agentPhone: Briefcase, roadServicePhone: Truck};

export function ProfileSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {connectivity, profile: profileStore} = useServices();
  const profile = useStore(profileStore);
  const isOnline = useStore(connectivity, state => state.isOnline);
  const isWaitingForConnection = !profile.isSynced && !isOnline;
  return (
    <>
      <ListCard
        icon={User}
        title={profile.displayName}
        caption={t(
          isWaitingForConnection ? 'settings.profile.pending' : 'settings.profile.caption',
        )}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <Card title={t('settings.profile.phonesTitle')}>
        {PHONE_FIELD_NAMES.map(name => (
          <ListRow
            key={name}
            icon={PHONE_ICONS[name]}
            tone={profile[name] === null ? 'neutral' : 'success'}
            title={t(`auth.profile.${name}`)}
            caption={profile[name] ?? t('settings.profile.noNumber')}
            onPress={() => navigation.navigate('EditProfile', {focusField: name})}
          />
        ))}
      </Card>
    </>
  );
}
