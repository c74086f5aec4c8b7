import Square from 'lucide-react-native/icons/square';
import {useEffect, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {BackHandler, StatusBar, StyleSheet, useWindowDimensions, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesContext';
import {MotionContext} from '../../shared/animations/MotionContext';
import {Button} from '../../shared/components/Button';
import {SPACING} from '../../shared/theme/metrics';
import {DARK_PALETTE} from '../../shared/theme/palette';
import {ThemeContext} from '../../shared/theme/ThemeContext';
import {DriveFigures} from './DriveFigures';
import {DriveStatusChips} from './DriveStatusChips';
import {PocketInstruction} from './PocketInstruction';

interface DriveScreenProps {
  cameraPanel: ReactNode;
  saveClipButton: ReactNode;
  /** Drawn over the top of the screen. */
  alertBanner: ReactNode;
}

/** Nothing here scrolls or moves, and only Stop and Save Clip take touches. */
export function DriveScreen({
  cameraPanel,
  saveClipButton,
  alertBanner,
}: DriveScreenProps): ReactElement {
  const {t} = useTranslation();
  const {recorder} = useServices();
  const isDashcam = useStore(recorder.store, state => state.activeDrive?.mode === 'dashcam');
  const {width, height} = useWindowDimensions();
  const isLandscape = width > height;

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  return (
    <ThemeContext value={DARK_PALETTE}>
      <MotionContext value={false}>
        <StatusBar barStyle="light-content" />
        <SafeAreaView style={styles.screen}>
          <View style={[styles.content, isLandscape && styles.row]}>
            <View style={styles.panel}>
              <DriveStatusChips />
              {isDashcam ? cameraPanel : <PocketInstruction />}
              <View style={styles.overlay}>{alertBanner}</View>
            </View>
            <View style={[styles.controls, isLandscape && styles.controlsInRow]}>
              <DriveFigures />
              {isDashcam && saveClipButton}
              <Button
                label={t('drive.stop')}
                variant="danger"
                icon={Square}
                isIconFilled
                isLarge
                onPress={() => recorder.stopDrive()}
              />
            </View>
          </View>
        </SafeAreaView>
      </MotionContext>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: DARK_PALETTE.background},
  content: {flex: 1, gap: SPACING.md, padding: SPACING.lg},
  row: {flexDirection: 'row'},
  panel: {flex: 1, gap: SPACING.md, overflow: 'hidden'},
  overlay: {position: 'absolute', top: 0, left: 0, right: 0},
  controls: {gap: SPACING.md},
  controlsInRow: {flex: 1, justifyContent: 'flex-end', gap: SPACING.sm},
});
