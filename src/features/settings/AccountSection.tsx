import {useNavigation} from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../shared/components/Card';
import {ListRow} from '../../shared/components/ListRow';

export function AccountSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card title={t('settings.account.title')}>
      <ListRow
        icon={KeyRound}
        title={t('settings.transferOut.title')}
        caption={t('settings.account.transferOutCaption')}
        onPress={() => navigation.navigate('TransferOut')}
      />
      <ListRow
        icon={Smartphone}
        title={t('auth.transferIn.title')}
        caption={t('settings.account.transferInCaption')}
        onPress={() => navigation.navigate('TransferIn')}
      />
      <ListRow
        icon={Trash2}
        tone="danger"
        title={t('settings.deleteAccount.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Card>
  );
}
