import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {useAccountRequest} from '../../services/account/useAccountRequest';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Banner} from '../../shared/components/Banner';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {IconParagraph} from '../../shared/components/IconParagraph';
import {Screen} from '../../shared/components/Screen';
import {TransferScope} from '../../shared/components/TransferScope';
import {TransferCodeCard} from './TransferCodeCard';

function IssueCodeCard({onIssued}: {onIssued: (code: string) => void}): ReactElement {
  const {t} = useTranslation();
  const {account} = useServices();
  const {isPending, failure, run} = useAccountRequest();
  // Retries share the ID, so that a late first request cannot revoke the code on screen.
  const [requestId] = useState(() => createUuid());
  return (
    <Card>
      <IconParagraph icon={KeyRound} text={t('settings.transferOut.intro')} />
      {failure && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title={t('settings.transferOut.failureTitle')}
          message={t(`auth.failure.${failure}`)}
        />
      )}
      <Button
        label={t('settings.transferOut.issue')}
        isBusy={isPending}
        onPress={() => run(async () => onIssued(await account.issueTransferCode(requestId)))}
      />
      <AppText variant="caption" tone="neutral" isCentered>
        {t('settings.transferOut.issueNote')}
      </AppText>
    </Card>
  );
}

export function TransferOutScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [code, setCode] = useState<string | null>(null);
  return (
    <Screen title={t('settings.transferOut.title')} onBack={navigation.goBack}>
      {code === null ? (
        <IssueCodeCard onIssued={setCode} />
      ) : (
        <>
          <TransferCodeCard code={code} />
          <Banner
            icon={ShieldAlert}
            tone="warning"
            title={t('settings.transferOut.secretTitle')}
            message={t('settings.transferOut.secretMessage')}
          />
          <Card>
            <IconParagraph icon={Smartphone} text={t('settings.transferOut.nextStep')} />
          </Card>
        </>
      )}
      <TransferScope />
    </Screen>
  );
}
