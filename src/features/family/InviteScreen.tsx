import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UserCheck from 'lucide-react-native/icons/user-check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../shared/components/Banner';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {IconParagraph} from '../../shared/components/IconParagraph';
import {Screen} from '../../shared/components/Screen';
import {StateView} from '../../shared/components/StateView';
import {useDialog} from '../../shared/dialog/useDialog';
import {InviteCodeCard} from './InviteCodeCard';
import {useInvite} from './useInvite';

export function InviteScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {confirm} = useDialog();
  const {state, renew} = useInvite();

  async function confirmRenewal(): Promise<void> {
    const isConfirmed = await confirm({
      icon: RefreshCw,
      title: t('family.invite.renewTitle'),
      message: t('family.invite.renewMessage'),
      confirmLabel: t('family.invite.renewConfirm'),
    });
    if (isConfirmed) {
      renew();
    }
  }

  return (
    <Screen title={t('family.invite.title')} onBack={navigation.goBack}>
      {state.status === 'loading' && <StateView title={t('family.invite.creating')} />}
      {state.status === 'failed' && (
        <StateView
          icon={CircleAlert}
          tone="warning"
          title={t('family.invite.failed')}
          message={t(`family.errors.${state.error}`)}
          action={{label: t('common.retry'), onPress: renew}}
        />
      )}
      {state.status === 'redeemed' && (
        <StateView
          icon={UserCheck}
          tone="success"
          title={t('family.invite.linked', {name: state.watcherName})}
          message={t('family.invite.linkedMessage')}
          action={{label: t('common.done'), onPress: navigation.goBack}}
        />
      )}
      {state.status === 'pending' && (
        <>
          <InviteCodeCard {...state.invite} />
          <Card title={t('family.invite.stepsTitle')}>
            <IconParagraph icon={Download} text={t('family.invite.stepInstall')} />
            <IconParagraph icon={KeyRound} text={t('family.invite.stepEnter')} />
          </Card>
          <Banner icon={Lock} message={t('family.invite.privacy')} />
          <Button label={t('family.invite.renew')} variant="link" onPress={confirmRenewal} />
        </>
      )}
    </Screen>
  );
}
