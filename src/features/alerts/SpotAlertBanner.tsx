import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {BRAND} from '../../shared/theme/palette';
import {usePalette} from '../../shared/theme/ThemeContext';

/** Repeats the spoken alert on the drive screen. It neither moves nor takes touches. */
export function SpotAlertBanner(): ReactElement | null {
  const {t} = useTranslation();
  const palette = usePalette();
  const spot = useStore(useServices().spotAlerter.store, state => state.bannerSpot);
  if (spot === null) {
    return null;
  }
  return (
    <View accessible role="alert" style={[styles.banner, {backgroundColor: palette.warning.fill}]}>
      <TriangleAlert color={BRAND.solidInk} size={44} strokeWidth={2.25} />
      <View style={styles.texts}>
        <AppText variant="figure" color={BRAND.solidInk}>
          {t('alerts.bannerTitle')}
        </AppText>
        <AppText
          variant="heading"
          color={BRAND.solidInk}
          maxFontSizeMultiplier={1.25}
          numberOfLines={2}>
          {spot.name}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.lg,
    pointerEvents: 'none',
  },
  texts: {flex: 1},
});
