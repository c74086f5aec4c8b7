import {useNavigation} from '@react-navigation/native';
import Brain from 'lucide-react-native/icons/brain';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useCallback, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {AptitudeRepository} from '../../services/aptitude/AptitudeRepository';
import {deleteAptitudeResult} from '../../services/aptitude/deleteAptitudeResult';
import {useServices} from '../../services/ServicesContext';
import {useListQuery} from '../../services/storage/useListQuery';
import {Button} from '../../shared/components/Button';
import {Screen} from '../../shared/components/Screen';
import {StateView} from '../../shared/components/StateView';
import {useDialog} from '../../shared/dialog/useDialog';
import {useToast} from '../../shared/dialog/useToast';
import {ResultCards} from './ResultCards';

interface AptitudeResultScreenProps {
  resultId: string;
  /** The cards of other features, shown below the scores. */
  children: ReactNode;
}

export function AptitudeResultScreen({
  resultId,
  children,
}: AptitudeResultScreenProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const {confirm} = useDialog();
  const toast = useToast();
  const findResult = useCallback((list: AptitudeRepository) => list.get(resultId), [resultId]);
  const result = useListQuery(services.aptitudeResults, findResult);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      icon: Trash2,
      tone: 'danger',
      title: t('aptitude.deletion.title'),
      message: t(result?.shared ? 'aptitude.deletion.sharedMessage' : 'aptitude.deletion.message'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed && toast.trySave(() => deleteAptitudeResult(services, resultId))) {
      navigation.goBack();
      toast.showSuccess(t('aptitude.deletion.done'));
    }
  }

  return (
    <Screen title={t('aptitude.result.title')} onBack={navigation.goBack}>
      {result === null ? (
        <StateView icon={Brain} tone="neutral" title={t('aptitude.result.deleted')} />
      ) : (
        <>
          <ResultCards result={result}>{children}</ResultCards>
          <Button label={t('common.done')} onPress={navigation.goBack} />
          <Button
            label={t('aptitude.deletion.button')}
            variant="dangerLink"
            icon={Trash2}
            onPress={confirmDeletion}
          />
        </>
      )}
    </Screen>
  );
}
