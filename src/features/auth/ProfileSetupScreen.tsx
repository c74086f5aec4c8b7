import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {EmergencyChip} from '../../shared/components/EmergencyChip';
import {Screen} from '../../shared/components/Screen';
import {useToast} from '../../shared/dialog/useToast';
import {ProfileFields} from './ProfileFields';
import {useProfileForm} from './useProfileForm';

export function ProfileSetupScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account} = useServices();
  const {trySave} = useToast();
  const form = useProfileForm();
  const submit = form.handleSubmit(fields => trySave(() => account.completeProfile(fields)));
  return (
    <Screen
      title={t('auth.profile.setupTitle')}
      accessory={<EmergencyChip />}
      footer={<Button label={t('auth.profile.setupSubmit')} onPress={() => submit()} />}>
      <AppText tone="neutral">{t('auth.profile.setupIntro')}</AppText>
      <ProfileFields form={form} />
      <Button
        label={t('auth.welcome.transfer')}
        variant="link"
        onPress={() => navigation.navigate('TransferIn')}
      />
    </Screen>
  );
}
