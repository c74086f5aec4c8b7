import Phone from 'lucide-react-native/icons/phone';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Video from 'lucide-react-native/icons/video';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from './Card';
import {IconParagraph} from './IconParagraph';

export function SafetyNotice(): ReactElement {
  const {t} = useTranslation();
  return (
    <Card title={t('common.safety.title')}>
      <IconParagraph icon={Smartphone} tone="danger" text={t('common.safety.phone')} />
      <IconParagraph icon={Video} tone="primary" text={t('common.safety.mount')} />
      <IconParagraph icon={TriangleAlert} tone="warning" text={t('common.safety.road')} />
      <IconParagraph icon={Phone} tone="success" text={t('common.safety.emergency')} />
    </Card>
  );
}
