import Check from 'lucide-react-native/icons/check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from './Card';
import {IconParagraph} from './IconParagraph';

/** What an account transfer takes to the new phone. Both phones show it. */
export function TransferScope(): ReactElement {
  const {t} = useTranslation();
  return (
    <Card title={t('auth.transferScope.title')}>
      <IconParagraph icon={Check} tone="success" text={t('auth.transferScope.moves')} />
      <IconParagraph icon={Smartphone} tone="warning" text={t('auth.transferScope.stays')} />
    </Card>
  );
}
