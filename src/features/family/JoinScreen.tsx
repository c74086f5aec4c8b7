import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import UserCheck from 'lucide-react-native/icons/user-check';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {INVITE_CODE_LENGTH, inviteCodeSchema} from '../../domain/account/codes';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Banner} from '../../shared/components/Banner';
import {Button} from '../../shared/components/Button';
import {Screen} from '../../shared/components/Screen';
import {StateView} from '../../shared/components/StateView';
import {usePermissionPrompt} from '../../shared/dialog/usePermissionPrompt';
import {InviteCodeField} from './InviteCodeField';
import {toInviteError, type InviteError} from './inviteErrors';

export function JoinScreen(): ReactElement {
  const [driverName, setDriverName] = useState<string | null>(null);
  return driverName === null ? (
    <JoinForm onLinked={setDriverName} />
  ) : (
    <JoinSuccess driverName={driverName} />
  );
}

function JoinForm({onLinked}: {onLinked: (driverName: string) => void}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {links} = useServices().family;
  const [code, setCode] = useState('');
  const [error, setError] = useState<InviteError | 'wrongLength' | 'invalidCharacter' | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  function changeCode(newCode: string): void {
    setCode(newCode);
    setError(null);
  }

  async function submitCode(): Promise<void> {
    if (isSubmitting) {
      return;
    }
    if (!inviteCodeSchema.safeParse(code).success) {
      setError(code.length < INVITE_CODE_LENGTH ? 'wrongLength' : 'invalidCharacter');
      return;
    }
    setError(null);
    setIsSubmitting(true);
    try {
      onLinked((await links.redeemInviteCode(code)).driverName);
    } catch (failure) {
      setError(toInviteError(failure));
      setIsSubmitting(false);
    }
  }

  return (
    <Screen
      title={t('family.join.title')}
      onBack={navigation.goBack}
      footer={
        <Button label={t('family.join.submit')} isBusy={isSubmitting} onPress={submitCode} />
      }>
      <InviteCodeField
        value={code}
        error={error === null ? undefined : t(`family.errors.${error}`)}
        onChange={changeCode}
        onSubmit={submitCode}
      />
      <AppText>{t('family.join.instruction')}</AppText>
      <Banner icon={Info} message={t('family.join.hint')} />
    </Screen>
  );
}

function JoinSuccess({driverName}: {driverName: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const obtainPermission = usePermissionPrompt(useServices().permissions);

  function finish(): void {
    navigation.goBack();
    void obtainPermission('notifications');
  }

  return (
    <Screen title={t('family.join.title')} onBack={navigation.goBack}>
      <StateView
        icon={UserCheck}
        tone="success"
        title={t('family.join.linked', {name: driverName})}
        message={t('family.join.linkedMessage')}
        action={{label: t('common.done'), onPress: finish}}
      />
    </Screen>
  );
}
