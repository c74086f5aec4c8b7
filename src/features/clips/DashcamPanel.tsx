import CirclePause from 'lucide-react-native/icons/circle-pause';
import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import VideoOff from 'lucide-react-native/icons/video-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useStore} from 'zustand';
import {isOutage, type ClipNotice, type Outage} from '../../services/clips/DashcamFeedback';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Chip} from '../../shared/components/Chip';
import {useNativeViews} from '../../shared/NativeViewsContext';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import type {Palette, Tone} from '../../shared/theme/palette';
import {usePalette, useStyles} from '../../shared/theme/ThemeContext';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';
import {RecordingIndicator} from './RecordingIndicator';

const OUTAGE_ICONS = {paused: CirclePause, fault: VideoOff, storageFull: HardDrive};
/** The panel has a fixed size, and everything in it is also spoken. */
const MAX_FONT_SCALE = 1.3;

const NOTICE_TONES: Record<ClipNotice, Tone> = {
  saving: 'primary',
  saved: 'success',
  tooSoon: 'primary',
  notSaved: 'warning',
  limitReached: 'warning',
};

function OutageView({outage}: {outage: Outage}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {warning} = usePalette();
  const Icon = OUTAGE_ICONS[outage];
  return (
    <View accessible role="alert" style={[StyleSheet.absoluteFill, styles.outage]}>
      {!useCompactLayout() && <Icon color={warning.text} size={36} />}
      <AppText variant="heading" tone="warning" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t(`clips.status.${outage}`)}
      </AppText>
      <AppText variant="caption" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t('clips.outageCaption')}
      </AppText>
    </View>
  );
}

function NoticeStrip({notice}: {notice: ClipNotice}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const tone = NOTICE_TONES[notice];
  return (
    <View style={[styles.notice, {backgroundColor: usePalette()[tone].tint}]}>
      <AppText variant="bodyStrong" tone={tone} isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {t(`clips.notice.${notice}`)}
      </AppText>
    </View>
  );
}

/** The camera's view and the state of the recording. It fills its parent and takes no touches. */
export function DashcamPanel({style}: {style?: StyleProp<ViewStyle>}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const {CameraPreview} = useNativeViews();
  const {status, savingDriveId, notice} = useStore(useServices().dashcam.state);
  return (
    <View style={[styles.panel, style]}>
      <CameraPreview style={StyleSheet.absoluteFill} />
      {isOutage(status) ? (
        <OutageView outage={status} />
      ) : (
        <View style={styles.indicators}>
          <RecordingIndicator isRecording={status === 'recording'} />
          {savingDriveId !== null && notice === null && (
            <Chip icon={Download} label={t('clips.savingBadge')} />
          )}
        </View>
      )}
      {notice !== null && <NoticeStrip notice={notice} />}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    panel: {
      flex: 1,
      overflow: 'hidden',
      pointerEvents: 'none',
      borderRadius: RADIUS.lg,
      backgroundColor: palette.surface,
    },
    indicators: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      gap: SPACING.sm,
      padding: SPACING.md,
    },
    outage: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      padding: SPACING.md,
      borderRadius: RADIUS.lg,
      borderWidth: 2,
      borderColor: palette.warning.fill,
      backgroundColor: palette.surface,
    },
    notice: {
      position: 'absolute',
      right: SPACING.sm,
      bottom: SPACING.sm,
      left: SPACING.sm,
      padding: SPACING.sm,
      borderRadius: RADIUS.md,
    },
  });
