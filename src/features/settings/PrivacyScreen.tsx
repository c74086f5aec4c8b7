import {useNavigation} from '@react-navigation/native';
import Brain from 'lucide-react-native/icons/brain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Route from 'lucide-react-native/icons/route';
import Share2 from 'lucide-react-native/icons/share-2';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';
import Video from 'lucide-react-native/icons/video';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../shared/components/Card';
import {IconParagraph} from '../../shared/components/IconParagraph';
import {Screen} from '../../shared/components/Screen';

export function PrivacyScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('settings.privacy.title')} onBack={navigation.goBack}>
      <Card title={t('settings.privacy.phone.title')}>
        <IconParagraph icon={Route} tone="success" text={t('settings.privacy.phone.routes')} />
        <IconParagraph icon={Video} tone="success" text={t('settings.privacy.phone.clips')} />
      </Card>
      <Card title={t('settings.privacy.server.title')}>
        <IconParagraph icon={User} text={t('settings.privacy.server.profile')} />
        <IconParagraph icon={Share2} text={t('settings.privacy.server.results')} />
        <IconParagraph icon={Trophy} text={t('settings.privacy.server.trophies')} />
      </Card>
      <Card title={t('settings.privacy.family.title')}>
        <IconParagraph icon={Gauge} tone="accent" text={t('settings.privacy.family.drives')} />
        <IconParagraph icon={Brain} tone="accent" text={t('settings.privacy.family.aptitude')} />
        <IconParagraph icon={EyeOff} tone="accent" text={t('settings.privacy.family.never')} />
      </Card>
      <Card title={t('settings.privacy.others.title')}>
        <IconParagraph icon={MapPinned} tone="neutral" text={t('settings.privacy.others.maps')} />
      </Card>
    </Screen>
  );
}
