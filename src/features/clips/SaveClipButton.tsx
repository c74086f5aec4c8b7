import Video from 'lucide-react-native/icons/video';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {useServices} from '../../services/ServicesContext';
import {Button} from '../../shared/components/Button';

/** Never disabled: the driver is not looking, so every press gets a spoken answer instead. */
export function SaveClipButton({style}: {style?: StyleProp<ViewStyle>}): ReactElement {
  const {t} = useTranslation();
  const {dashcam} = useServices();
  return (
    <Button
      label={t('clips.saveClip')}
      variant="outline"
      icon={Video}
      isLarge
      onPress={() => dashcam.saveClip()}
      style={style}
    />
  );
}
