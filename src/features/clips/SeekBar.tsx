import Slider from '@react-native-community/slider';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SECOND_MS} from '../../domain/units';
import {formatStopwatch} from '../../shared/format/createFormatter';
import {RADIUS, TOUCH_TARGET} from '../../shared/theme/metrics';
import {usePalette} from '../../shared/theme/ThemeContext';

/** The slider's track starts about this far from each end. */
const TRACK_INSET = 14;
const MARK_WIDTH = 4;

interface SeekBarProps {
  positionMs: number;
  durationMs: number;
  markMs: number | null;
  onSeek(positionMs: number): void;
  onScrubbingChange(isScrubbing: boolean): void;
}

export function SeekBar(props: SeekBarProps): ReactElement {
  const {positionMs, durationMs, markMs, onSeek, onScrubbingChange} = props;
  const {t} = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.bar}>
      {markMs !== null && (
        <View style={styles.markTrack}>
          <View
            accessible
            role="img"
            aria-label={t('clips.player.triggerAt', {time: formatStopwatch(markMs)})}
            style={[
              styles.mark,
              {left: `${(markMs / durationMs) * 100}%`, backgroundColor: palette.danger.fill},
            ]}
          />
        </View>
      )}
      <Slider
        accessibilityLabel={t('clips.player.seekBar')}
        value={positionMs / SECOND_MS}
        maximumValue={durationMs / SECOND_MS}
        minimumTrackTintColor={palette.primary.fill}
        maximumTrackTintColor={palette.neutral.fill}
        thumbTintColor={palette.primary.fill}
        tapToSeek
        onSlidingStart={() => onScrubbingChange(true)}
        onValueChange={seconds => onSeek(seconds * SECOND_MS)}
        onSlidingComplete={() => onScrubbingChange(false)}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flex: 1},
  slider: {height: TOUCH_TARGET},
  markTrack: {position: 'absolute', top: 10, bottom: 10, left: TRACK_INSET, right: TRACK_INSET},
  mark: {
    width: MARK_WIDTH,
    height: '100%',
    marginLeft: -MARK_WIDTH / 2,
    borderRadius: RADIUS.pill,
  },
});
