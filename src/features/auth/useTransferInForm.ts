import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import {type Control, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {transferCodeSchema} from '../../domain/account/codes';
import {getErrorReason} from '../../domain/api/errorReasons';
import type {RequestFailure} from '../../services/account/requestFailure';
import {useAccountRequest} from '../../services/account/useAccountRequest';
import {useServices} from '../../services/ServicesContext';
import {useDialog} from '../../shared/dialog/useDialog';
import {useDiscardPrompt} from '../../shared/dialog/useDiscardPrompt';
import {useToast} from '../../shared/dialog/useToast';

const formSchema = z.object({code: transferCodeSchema});

interface TransferInForm {
  control: Control<z.infer<typeof formSchema>>;
  isPending: boolean;
  /** A failure that is not about the code. The code's errors are the field's. */
  failure: RequestFailure | null;
  submit(): void;
}

export function useTransferInForm(): TransferInForm {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account} = useServices();
  const {confirm} = useDialog();
  const {showSuccess} = useToast();
  const {isPending, failure, run} = useAccountRequest();
  const form = useForm({resolver: zodResolver(formSchema), defaultValues: {code: ''}});
  const markSaved = useDiscardPrompt(form.formState.isDirty);

  function confirmReplacement(): Promise<boolean> {
    return confirm({
      icon: ArrowLeftRight,
      tone: 'danger',
      title: t('auth.transferIn.replace.title'),
      message: t('auth.transferIn.replace.message'),
      confirmLabel: t('auth.transferIn.replace.confirm'),
    });
  }

  async function redeemCode(code: string, replaceAccount: boolean): Promise<void> {
    const phaseAtStart = account.state.getState().phase;
    try {
      await account.redeemTransferCode(code, replaceAccount);
    } catch (error) {
      return handleRefusal(code, error);
    }
    markSaved();
    showSuccess(t('auth.transferIn.done'));
    // From any other phase, the navigator itself replaces this screen.
    if (phaseAtStart === 'ready') {
      navigation.navigate('Tabs', {screen: 'Home'}, {pop: true});
    }
  }

  async function handleRefusal(code: string, error: unknown): Promise<void> {
    const reason = getErrorReason(error);
    if (reason === 'unknownCode' || reason === 'ownCode') {
      form.setError('code', {message: reason});
    } else if (reason !== 'phoneHasAccount') {
      throw error;
    } else if (await confirmReplacement()) {
      await redeemCode(code, true);
    }
  }

  const submit = form.handleSubmit(({code}) => run(() => redeemCode(code, false)));
  return {control: form.control, isPending, failure, submit: () => void submit()};
}
