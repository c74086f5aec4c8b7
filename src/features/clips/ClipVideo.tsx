import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Clip} from '../../domain/clips/clip';
import {SECOND_MS} from '../../domain/units';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Banner} from '../../shared/components/Banner';
import {Card} from '../../shared/components/Card';
import {Chip} from '../../shared/components/Chip';
import {Touchable} from '../../shared/components/Touchable';
import {formatStopwatch} from '../../shared/format/createFormatter';
import {useNativeViews} from '../../shared/NativeViewsContext';
import {MAX_CONTENT_WIDTH, RADIUS, SPACING} from '../../shared/theme/metrics';
import {BRAND, DARK_PALETTE} from '../../shared/theme/palette';
import {SeekBar} from './SeekBar';
import {usePlayback} from './usePlayback';

/** "Play the moment" starts this long before the trigger. */
const LEAD_IN_MS = 3 * SECOND_MS;
const ASPECT_RATIO = 16 / 9;
/** The controls stay on screen below the video. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.55;

export function ClipVideo({clip}: {clip: Clip}): ReactElement {
  const {durationMs, triggerOffsetMs} = clip;
  const {t} = useTranslation();
  const {clips} = useServices();
  const {VideoPlayer} = useNativeViews();
  const windowSize = useWindowDimensions();
  const {player, positionMs, isPlaying, ...playback} = usePlayback(durationMs);
  const [isPortrait, setIsPortrait] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Banner
        icon={VideoOff}
        tone="danger"
        title={t('clips.player.errorTitle')}
        message={t('clips.player.errorBody')}
        action={{label: t('common.retry'), onPress: () => setHasFailed(false)}}
      />
    );
  }

  const width = Math.min(windowSize.width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
  const height = Math.min(
    isPortrait ? width * ASPECT_RATIO : width / ASPECT_RATIO,
    windowSize.height * MAX_WINDOW_HEIGHT_FRACTION,
  );
  const ToggleIcon = isPlaying ? Pause : Play;
  const formatRounded = (timeMs: number): string => formatStopwatch(timeMs + SECOND_MS / 2);
  return (
    <Card style={styles.card}>
      <View style={[styles.frame, {height}]}>
        <VideoPlayer
          ref={player}
          path={clips.getPath(clip.id)}
          isPaused={!isPlaying || playback.isScrubbing}
          onLoad={size => setIsPortrait(size.height > size.width)}
          onProgress={playback.handleProgress}
          onEnd={playback.handleEnd}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.controls}>
        <Touchable
          label={t(isPlaying ? 'clips.player.pause' : 'clips.player.play')}
          onPress={playback.togglePlaying}
          style={styles.toggle}>
          <ToggleIcon color={BRAND.onSolid} fill={BRAND.onSolid} size={20} />
        </Touchable>
        <SeekBar
          positionMs={positionMs}
          durationMs={durationMs}
          markMs={triggerOffsetMs}
          onSeek={playback.seek}
          onScrubbingChange={playback.setIsScrubbing}
        />
      </View>
      <View style={styles.footer}>
        <AppText variant="bodyStrong" style={styles.time}>
          {`${formatRounded(positionMs)} / ${formatRounded(durationMs)}`}
        </AppText>
        {triggerOffsetMs !== null && (
          <Chip
            icon={Flag}
            tone="danger"
            label={t('clips.player.jumpToTrigger')}
            onPress={() => playback.playFrom(Math.max(triggerOffsetMs - LEAD_IN_MS, 0))}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0, overflow: 'hidden'},
  frame: {backgroundColor: DARK_PALETTE.background},
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md,
  },
  toggle: {alignItems: 'center', borderRadius: RADIUS.pill, backgroundColor: BRAND.solidBlue},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  time: {paddingVertical: SPACING.md, fontVariant: ['tabular-nums']},
});
