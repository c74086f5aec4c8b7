import {useNavigation} from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../shared/components/Button';
import {SafetyNotice} from '../../shared/components/SafetyNotice';
import {Screen} from '../../shared/components/Screen';

export function SafetyNoticeScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('settings.about.safetyNotice')} onBack={navigation.goBack}>
      <SafetyNotice />
      <Button
        icon={Siren}
        label={t('settings.about.emergency')}
        variant="outline"
        onPress={() => navigation.navigate('Emergency')}
      />
    </Screen>
  );
}
