import Slider from '@react-native-community/slider';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Banner} from '../../shared/components/Banner';
import {Button} from '../../shared/components/Button';
import {useToast} from '../../shared/dialog/useToast';
import {SPACING, TOUCH_TARGET} from '../../shared/theme/metrics';
import {usePalette} from '../../shared/theme/ThemeContext';
import {useSetting} from './useSetting';

/** Also the minimum: the voice reports faults during a drive, so it cannot be muted. */
const STEP_PERCENT = 10;

export function VoiceSetting(): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const {speech, voice} = useServices();
  const {showFailure} = useToast();
  const [volume, setVolume] = useSetting('voiceVolume');
  const [isVoiceMissing, setIsVoiceMissing] = useState(false);
  const percent = Math.round(volume * 100);
  const reportFailure = (): void => showFailure(t('settings.driving.testFailed'));

  async function testVoice(): Promise<void> {
    const hasVoice = await voice.hasVoice();
    setIsVoiceMissing(!hasVoice);
    if (hasVoice) {
      await voice.speak(t('settings.driving.testSentence'));
    }
  }

  return (
    <View style={styles.setting}>
      <View style={styles.header}>
        <AppText variant="bodyStrong">{t('settings.driving.volume')}</AppText>
        <AppText variant="bodyStrong" tone="primary">
          {t('settings.driving.volumePercent', {percent})}
        </AppText>
      </View>
      <Slider
        accessibilityLabel={t('settings.driving.volume')}
        value={percent}
        minimumValue={STEP_PERCENT}
        maximumValue={100}
        step={STEP_PERCENT}
        tapToSeek
        minimumTrackTintColor={palette.primary.fill}
        maximumTrackTintColor={palette.neutral.fill}
        thumbTintColor={palette.primary.fill}
        onValueChange={newPercent => setVolume(newPercent / 100)}
        style={styles.slider}
      />
      <Button
        icon={Volume2}
        label={t('settings.driving.testVoice')}
        variant="tinted"
        onPress={() => testVoice().catch(reportFailure)}
      />
      {isVoiceMissing && (
        <Banner
          icon={VolumeX}
          tone="warning"
          title={t('settings.driving.noVoiceTitle')}
          message={t('settings.driving.noVoiceMessage')}
          action={{
            label: t('settings.driving.installVoice'),
            onPress: () => speech.requestVoiceInstall().catch(reportFailure),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  setting: {gap: SPACING.sm},
  header: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between'},
  slider: {height: TOUCH_TARGET},
});
