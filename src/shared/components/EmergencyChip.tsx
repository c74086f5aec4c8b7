import {useNavigation} from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from './Chip';

/** Emergency help needs no account. */
export function EmergencyChip(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Chip
      icon={Siren}
      tone="danger"
      label={t('common.emergency')}
      onPress={() => navigation.navigate('Emergency')}
    />
  );
}
