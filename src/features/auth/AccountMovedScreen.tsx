import {useNavigation} from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import KeyRound from 'lucide-react-native/icons/key-round';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Unplug from 'lucide-react-native/icons/unplug';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesContext';
import {EmergencyChip} from '../../shared/components/EmergencyChip';
import {ListCard} from '../../shared/components/ListRow';
import {Screen} from '../../shared/components/Screen';
import {StateView} from '../../shared/components/StateView';
import {useDialog} from '../../shared/dialog/useDialog';
import {useToast} from '../../shared/dialog/useToast';
import {SPACING} from '../../shared/theme/metrics';

export function AccountMovedScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account} = useServices();
  const {confirm} = useDialog();
  const {showFailure, trySave} = useToast();
  const reason = useStore(account.state, state => state.accessLossReason ?? 'accountMoved');

  async function confirmErasure(): Promise<void> {
    const isConfirmed = await confirm({
      icon: Trash2,
      tone: 'danger',
      title: t('auth.moved.eraseTitle'),
      message: t('auth.moved.eraseMessage'),
      confirmLabel: t('auth.moved.eraseConfirm'),
    });
    if (isConfirmed) {
      await account.eraseLocalData().catch(() => showFailure(t('auth.moved.eraseFailed')));
    }
  }

  return (
    <Screen title={t('common.appName')} accessory={<EmergencyChip />}>
      <StateView
        icon={reason === 'accountMoved' ? ArrowLeftRight : Unplug}
        tone={reason === 'accountMoved' ? 'primary' : 'warning'}
        title={t(`auth.moved.${reason}.title`)}
        message={t(`auth.moved.${reason}.message`)}
      />
      <View style={styles.choices}>
        <ListCard
          icon={KeyRound}
          title={t('auth.moved.transfer')}
          caption={t('auth.moved.transferCaption')}
          onPress={() => navigation.navigate('TransferIn')}
        />
        <ListCard
          icon={UserPlus}
          tone="success"
          title={t('auth.moved.startOver')}
          caption={t('auth.moved.startOverCaption')}
          onPress={() => trySave(() => account.startOver())}
        />
        <ListCard
          icon={Trash2}
          tone="danger"
          title={t('auth.moved.erase')}
          caption={t('auth.moved.eraseCaption')}
          onPress={confirmErasure}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({choices: {gap: SPACING.md}});
