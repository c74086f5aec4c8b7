import {useNavigation} from '@react-navigation/native';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Video from 'lucide-react-native/icons/video';
import {useTranslation} from 'react-i18next';
import {isProtected} from '../../domain/clips/clip';
import {MAX_CLIP_COUNT, PROTECTED_CLIP_WARNING_COUNT} from '../../domain/clips/retention';
import {useServices} from '../../services/ServicesContext';
import {IconParagraph} from '../../shared/components/IconParagraph';
import {ConfirmationSheet} from '../../shared/dialog/ConfirmationSheet';
import {useDialog} from '../../shared/dialog/useDialog';
import {useToast} from '../../shared/dialog/useToast';

/** Returns the questions before a dashcam drive. They resolve to whether the drive may start. */
export function useDashcamStartGate(): () => Promise<boolean> {
  const {t} = useTranslation();
  const {clips, settings} = useServices();
  const dialog = useDialog();
  const toast = useToast();
  const navigation = useNavigation();

  async function confirmMounting(): Promise<boolean> {
    if (settings.getState().hasAcceptedMountingNotice) {
      return true;
    }
    const isConfirmed = await dialog.confirm({
      icon: Video,
      title: t('clips.mounting.title'),
      content: (
        <>
          <IconParagraph icon={Smartphone} text={t('clips.mounting.firm')} />
          <IconParagraph icon={Eye} text={t('clips.mounting.clear')} />
          <IconParagraph icon={Ban} tone="danger" text={t('clips.mounting.windshield')} />
          <IconParagraph icon={BatteryCharging} tone="warning" text={t('clips.mounting.heat')} />
        </>
      ),
      confirmLabel: t('clips.mounting.confirm'),
    });
    if (isConfirmed) {
      toast.trySave(() => settings.update({hasAcceptedMountingNotice: true}));
    }
    return isConfirmed;
  }

  async function confirmClipLimit(): Promise<boolean> {
    const protectedCount = clips.list().filter(isProtected).length;
    if (protectedCount < PROTECTED_CLIP_WARNING_COUNT) {
      return true;
    }
    const level = protectedCount < MAX_CLIP_COUNT ? 'near' : 'full';
    const answer = await dialog.showSheet<boolean>(close => (
      <ConfirmationSheet
        icon={HardDrive}
        tone="warning"
        title={t(`clips.limit.${level}Title`)}
        message={t(`clips.limit.${level}Body`, {protectedCount, maxCount: MAX_CLIP_COUNT})}
        confirmLabel={t('clips.limit.startAnyway')}
        cancelLabel={t('clips.limit.review')}
        onAnswer={close}
      />
    ));
    if (answer === false) {
      navigation.navigate('Tabs', {screen: 'Records', params: {tab: 'clips'}}, {pop: true});
    }
    return answer === true;
  }

  return async () => (await confirmMounting()) && confirmClipLimit();
}
