import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {BRAND} from '../../shared/theme/palette';
import {usePalette} from '../../shared/theme/ThemeContext';

/** Red only while frames are written; the gap between two segments shows as standby. */
export function RecordingIndicator({isRecording}: {isRecording: boolean}): ReactElement {
  const {t} = useTranslation();
  const backgroundColor = usePalette().neutral.tint;
  return (
    <View style={[styles.pill, isRecording ? styles.recordingPill : {backgroundColor}]}>
      <View style={[styles.dot, isRecording && styles.recordingDot]} />
      <AppText variant="captionStrong" color={BRAND.onSolid}>
        {t(isRecording ? 'clips.status.recording' : 'clips.status.starting')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.xl,
  },
  recordingPill: {backgroundColor: BRAND.solidRed},
  dot: {
    width: 12,
    height: 12,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: BRAND.onSolid,
  },
  recordingDot: {backgroundColor: BRAND.onSolid},
});
