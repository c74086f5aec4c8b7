import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../shared/components/AppText';
import {Banner} from '../../shared/components/Banner';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {Screen} from '../../shared/components/Screen';
import {TextField} from '../../shared/components/TextField';
import {TransferScope} from '../../shared/components/TransferScope';
import {useTransferInForm} from './useTransferInForm';

/** The messages of `transferCodeSchema`, and the server's reasons for refusing a code. */
type ErrorName = 'wrongLength' | 'invalidCharacter' | 'unknownCode' | 'ownCode';

export function TransferInScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {control, isPending, failure, submit} = useTransferInForm();
  const {
    field: {ref, value, onChange, onBlur},
    fieldState,
  } = useController({control, name: 'code'});
  const errorName = fieldState.error?.message as ErrorName | undefined;

  return (
    <Screen title={t('auth.transferIn.title')} onBack={navigation.goBack}>
      <AppText>{t('auth.transferIn.intro')}</AppText>
      <Card>
        <TextField
          ref={ref}
          label={t('auth.transferIn.code')}
          hint={t('auth.transferIn.codeHint')}
          error={errorName && t(`auth.transferIn.error.${errorName}`)}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          onSubmitEditing={submit}
          readOnly={isPending}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="ascii-capable"
          returnKeyType="go"
        />
        {failure && (
          <Banner
            icon={CircleAlert}
            tone="danger"
            title={t('auth.transferIn.failureTitle')}
            message={t(`auth.failure.${failure}`)}
          />
        )}
        <Button label={t('auth.transferIn.submit')} isBusy={isPending} onPress={submit} />
      </Card>
      <TransferScope />
    </Screen>
  );
}
