import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, Text, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {useMapColors} from './mapColors';
import type {MapScale} from './mapScale';

/** The scale bar and the attribution. */
export function MapFooter({scale: {distanceM, width}}: {scale: MapScale}): ReactElement {
  const {t} = useTranslation();
  const color = useMapColors().label;
  return (
    <View style={styles.footer}>
      <View style={{width}}>
        <Text allowFontScaling={false} style={[styles.scaleText, {color}]}>
          {distanceM < 1000 ? `${distanceM}\u00A0m` : `${distanceM / 1000}\u00A0km`}
        </Text>
        <View style={[styles.scaleBar, {borderColor: color}]} />
      </View>
      <Text allowFontScaling={false} style={[styles.attribution, {color}]}>
        {t('map.attribution')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.sm,
    bottom: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    pointerEvents: 'none',
  },
  scaleText: {width: 80, fontSize: 11, fontWeight: '700'},
  scaleBar: {height: 5, marginBottom: SPACING.xs, borderWidth: 1.5, borderTopWidth: 0},
  attribution: {flexShrink: 1, fontSize: 9, textAlign: 'right'},
});
