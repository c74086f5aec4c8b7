import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import VideoOff from 'lucide-react-native/icons/video-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesContext';
import {Screen} from '../../shared/components/Screen';
import {StateView} from '../../shared/components/StateView';
import {ClipActions} from './ClipActions';
import {ClipDetails} from './ClipDetails';
import {ClipVideo} from './ClipVideo';

export function ClipPlayerScreen({route}: StaticScreenProps<{clipId: string}>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const clip = useStore(useServices().clips.store, ({clips}) =>
    clips.find(({id}) => id === route.params.clipId),
  );
  const goBack = (): void => navigation.goBack();
  return (
    <Screen title={t('clips.player.title')} onBack={goBack}>
      {clip ? (
        <>
          <ClipVideo key={clip.id} clip={clip} />
          <ClipDetails clip={clip} />
          <ClipActions clip={clip} onDelete={goBack} />
        </>
      ) : (
        <StateView
          icon={VideoOff}
          tone="neutral"
          title={t('clips.player.missingTitle')}
          message={t('clips.player.missingBody')}
          action={{label: t('common.back'), onPress: goBack}}
        />
      )}
    </Screen>
  );
}
