import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PUBLIC_NUMBERS} from '../../domain/emergency/phoneCalls';
import {AppText} from '../../shared/components/AppText';
import {Touchable} from '../../shared/components/Touchable';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {BRAND} from '../../shared/theme/palette';
import {useCall} from './useCall';

const COLORS = {ambulance: BRAND.solidRed, police: BRAND.solidDeepBlue};

/** 119 or 110. It is never disabled. */
export function EmergencyCallButton({line}: {line: keyof typeof COLORS}): ReactElement {
  const {t} = useTranslation();
  const callNumber = useCall();
  const phoneNumber = PUBLIC_NUMBERS[line];
  const name = t(`emergency.line.${line}`);
  return (
    <Touchable
      label={`${phoneNumber}, ${name}`}
      onPress={() => callNumber(phoneNumber)}
      style={[styles.button, {backgroundColor: COLORS[line]}]}>
      <View style={styles.numberRow}>
        <Phone color={BRAND.onSolid} fill={BRAND.onSolid} size={26} />
        <AppText variant="display" color={BRAND.onSolid}>
          {phoneNumber}
        </AppText>
      </View>
      <AppText variant="bodyStrong" color={BRAND.onSolid} isCentered>
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: 104,
    padding: SPACING.sm,
    borderRadius: RADIUS.xl,
  },
  numberRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
});
