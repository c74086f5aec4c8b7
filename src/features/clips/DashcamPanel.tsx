import CirclePause from 'lucide-react-native/icons/circle-pause';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import VideoOff from 'lucide-react-native/icons/video-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useStore} from 'zustand';
import {isOutage, type ClipNotice, type Outage} from '../../services/clips/DashcamFeedback';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {useNativeViews} from '../../shared/NativeViewsContext';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import type {Palette, Tone} from '../../shared/theme/palette';
import {usePalette, useStyles} from '../../shared/theme/ThemeContext';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';
import {RecordingIndicator} from './RecordingIndicator';

const OUTAGE_ICONS = {paused: CirclePause, fault: VideoOff, storageFull: HardDrive};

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
  const isCompact = useCompactLayout();
  const Icon = OUTAGE_ICONS[outage];
  return (
    <View accessible role="alert" style={[StyleSheet.absoluteFill, styles.outage]}>
      {!isCompact && <Icon color={warning.text} size={44} />}
      <AppText variant="figure" tone="warning" isCentered>
        {t(`clips.status.${outage}`)}
      </AppText>
      {!isCompact && <AppText isCentered>{t('clips.outageCaption')}</AppText>}
    </View>
  );
}

/** A few words to take in at a glance; the voice says the rest. */
function NoticeStrip({notice}: {notice: ClipNotice}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  const tone = NOTICE_TONES[notice];
  return (
    <View style={[styles.notice, {backgroundColor: usePalette()[tone].tint}]}>
      <AppText variant="bodyStrong" tone={tone} isCentered>
        {t(`clips.badge.${notice}`)}
      </AppText>
    </View>
  );
}

/** The camera's view and the state of the recording. It fills its parent and takes no touches. */
export function DashcamPanel({style}: {style?: StyleProp<ViewStyle>}): ReactElement {
  const styles = useStyles(createStyles);
  const {CameraPreview} = useNativeViews();
  const {status, savingDriveId, notice} = useStore(useServices().dashcam.state);
  const shownNotice = notice ?? (savingDriveId === null ? null : 'saving');
  return (
    <View style={[styles.panel, style]}>
      <CameraPreview style={StyleSheet.absoluteFill} />
      {isOutage(status) && <OutageView outage={status} />}
      {/* At the bottom, because an accident-spot alert covers the top. */}
      <View style={styles.footer}>
        {!isOutage(status) && <RecordingIndicator isRecording={status === 'recording'} />}
        {shownNotice !== null && <NoticeStrip notice={shownNotice} />}
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    panel: {
      flex: 1,
      justifyContent: 'flex-end',
      overflow: 'hidden',
      pointerEvents: 'none',
      borderRadius: RADIUS.lg,
      backgroundColor: palette.surface,
    },
    footer: {flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm, padding: SPACING.md},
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
      flexGrow: 1,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
      justifyContent: 'center',
      borderRadius: RADIUS.xl,
    },
  });
