import Play from 'lucide-react-native/icons/play';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {DriveMode} from '../../domain/drive/drive';
import {useAvailableModes} from '../../services/drives/useAvailableModes';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Touchable} from '../../shared/components/Touchable';
import {usePermissionPrompt} from '../../shared/dialog/usePermissionPrompt';
import {useNativeViews} from '../../shared/NativeViewsContext';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {BRAND} from '../../shared/theme/palette';
import {ModeToggle} from './ModeToggle';

export function StartDriveCard({
  onStartDrive,
}: {
  onStartDrive: (mode: DriveMode) => void;
}): ReactElement {
  const {t} = useTranslation();
  const {Gradient} = useNativeViews();
  const {permissions} = useServices();
  const obtainPermission = usePermissionPrompt(permissions);
  const {modes, defaultMode} = useAvailableModes();
  // A choice lasts until the default changes.
  const [choice, setChoice] = useState({defaultMode, mode: defaultMode});
  const isChoiceCurrent = choice.defaultMode === defaultMode && modes.includes(choice.mode);
  const mode = isChoiceCurrent ? choice.mode : defaultMode;

  async function selectMode(selectedMode: DriveMode): Promise<void> {
    if (selectedMode === 'pocket' || (await obtainPermission('camera')) === 'accepted') {
      setChoice({defaultMode, mode: selectedMode});
    }
  }

  return (
    <Gradient colors={BRAND.heroGradient} direction="diagonal" style={styles.card}>
      <ModeToggle modes={modes} selectedMode={mode} onSelect={selectMode} />
      <Button
        label={t('common.startDrive')}
        variant="inverse"
        icon={Play}
        isIconFilled
        isLarge
        onPress={() => onStartDrive(mode)}
      />
      <AppText variant="caption" color={BRAND.onSolid} isCentered>
        {t('home.stopFirst')}
      </AppText>
      {!modes.includes('dashcam') && (
        <Touchable
          label={t('home.enableDashcam')}
          onPress={() => selectMode('dashcam')}
          style={styles.link}>
          <AppText variant="captionStrong" color={BRAND.onSolid} isCentered style={styles.linkText}>
            {t('home.enableDashcam')}
          </AppText>
        </Touchable>
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.xl},
  link: {marginVertical: -SPACING.md},
  linkText: {textDecorationLine: 'underline'},
});
