import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LatLng} from '../../domain/geo/coordinates';
import {AppText} from '../components/AppText';
import {Touchable} from '../components/Touchable';
import {RADIUS, TOUCH_TARGET} from '../theme/metrics';
import {BRAND} from '../theme/palette';

const MARKER_COLORS = {
  primary: BRAND.solidDeepBlue,
  success: BRAND.solidGreen,
  danger: BRAND.solidRed,
  neutral: BRAND.solidInk,
};

export interface MapMarker {
  id: string;
  position: LatLng;
  tone: keyof typeof MARKER_COLORS;
  /** One or two characters. Ignored when there is an `icon`. */
  label?: string;
  icon?: LucideIcon;
  accessibilityLabel: string;
  onPress?: () => void;
}

export function MapMarkerView({marker}: {marker: MapMarker}): ReactElement {
  const {tone, label, icon: Icon, accessibilityLabel, onPress} = marker;
  const disc = (
    <View style={[styles.disc, {backgroundColor: MARKER_COLORS[tone]}]}>
      {Icon ? (
        <Icon color={BRAND.onSolid} size={15} strokeWidth={2.5} />
      ) : (
        <AppText variant="small" color={BRAND.onSolid} allowFontScaling={false}>
          {label}
        </AppText>
      )}
    </View>
  );
  return onPress ? (
    <Touchable label={accessibilityLabel} onPress={onPress} style={styles.target}>
      {disc}
    </Touchable>
  ) : (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[styles.target, styles.inert]}>
      {disc}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inert: {pointerEvents: 'none'},
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2.5,
    borderColor: BRAND.onSolid,
    boxShadow: '0 1px 3px rgba(15, 23, 42, 0.3)',
  },
});
