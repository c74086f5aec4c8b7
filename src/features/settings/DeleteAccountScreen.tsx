import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Banner} from '../../shared/components/Banner';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {IconParagraph} from '../../shared/components/IconParagraph';
import {Screen} from '../../shared/components/Screen';
import {useDialog} from '../../shared/dialog/useDialog';
import {useToast} from '../../shared/dialog/useToast';

export function DeleteAccountScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account, connectivity} = useServices();
  const {confirm} = useDialog();
  const {trySave} = useToast();
  const isOnline = useStore(connectivity, state => state.isOnline);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      icon: Trash2,
      tone: 'danger',
      title: t('settings.deleteAccount.confirmTitle'),
      message: t('settings.deleteAccount.confirmMessage'),
      confirmLabel: t('settings.deleteAccount.confirm'),
    });
    if (isConfirmed) {
      trySave(() => account.requestDeletion());
    }
  }

  return (
    <Screen title={t('settings.deleteAccount.title')} onBack={navigation.goBack}>
      <Card>
        <AppText role="heading" variant="heading" tone="danger">
          {t('settings.deleteAccount.heading')}
        </AppText>
        <IconParagraph icon={CloudOff} tone="danger" text={t('settings.deleteAccount.server')} />
        <IconParagraph icon={Users} tone="danger" text={t('settings.deleteAccount.family')} />
        <IconParagraph icon={Smartphone} tone="danger" text={t('settings.deleteAccount.phone')} />
        <AppText variant="bodyStrong">{t('settings.deleteAccount.message')}</AppText>
      </Card>
      <Banner
        icon={KeyRound}
        message={t('settings.deleteAccount.transferHint')}
        action={{
          label: t('settings.transferOut.title'),
          onPress: () => navigation.navigate('TransferOut'),
        }}
      />
      {!isOnline && (
        <Banner icon={WifiOff} tone="warning" message={t('settings.deleteAccount.offline')} />
      )}
      <Button
        icon={Trash2}
        label={t('settings.deleteAccount.submit')}
        variant="danger"
        isDisabled={!isOnline}
        onPress={confirmDeletion}
      />
    </Screen>
  );
}
