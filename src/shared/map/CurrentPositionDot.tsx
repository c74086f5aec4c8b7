import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {RADIUS} from '../theme/metrics';
import {BRAND} from '../theme/palette';

export function CurrentPositionDot(): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible role="img" aria-label={t('map.currentPosition')} style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: `${BRAND.solidBlue}38`,
    pointerEvents: 'none',
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: BRAND.onSolid,
    backgroundColor: BRAND.solidBlue,
  },
});
