import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Touchable} from '../components/Touchable';
import {RADIUS, SPACING} from '../theme/metrics';
import type {Palette} from '../theme/palette';
import {usePalette, useStyles} from '../theme/ThemeContext';

const ZOOM_BUTTON_SIZE = 56;

export function ZoomButtons({onZoom}: {onZoom: (levelCount: number) => void}): ReactElement {
  const {t} = useTranslation();
  const color = usePalette().text;
  const styles = useStyles(createStyles);
  return (
    <View style={styles.column}>
      <Touchable label={t('map.zoomIn')} onPress={() => onZoom(1)} style={styles.button}>
        <Plus color={color} size={28} />
      </Touchable>
      <Touchable label={t('map.zoomOut')} onPress={() => onZoom(-1)} style={styles.button}>
        <Minus color={color} size={28} />
      </Touchable>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    column: {position: 'absolute', top: SPACING.sm, right: SPACING.sm, gap: SPACING.sm},
    button: {
      width: ZOOM_BUTTON_SIZE,
      height: ZOOM_BUTTON_SIZE,
      alignItems: 'center',
      borderRadius: RADIUS.md,
      borderWidth: 1,
      borderColor: palette.neutral.fill,
      backgroundColor: palette.surface,
      boxShadow: '0 1px 4px rgba(15, 23, 42, 0.2)',
    },
  });
