import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {Callee, GuideStep} from '../../domain/emergency/guides';
import {PUBLIC_NUMBERS} from '../../domain/emergency/phoneCalls';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {NumberBadge} from '../../shared/components/NumberBadge';
import {SPACING} from '../../shared/theme/metrics';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';
import {useCall} from './useCall';

const EMERGENCY_VARIANTS: Partial<Record<Callee, 'danger' | 'primary'>> = {
  ambulance: 'danger',
  police: 'primary',
};

interface StepCardProps {
  step: GuideStep;
  stepNumber: number;
}

/** A step carries its own call buttons, so that the user does not scroll back to the top. */
export function StepCard({step, stepNumber}: StepCardProps): ReactElement {
  const {t} = useTranslation();
  const callNumber = useCall();
  const phoneNumbers = {...useStore(useServices().profile), ...PUBLIC_NUMBERS};
  return (
    <Card style={styles.card}>
      <View accessible style={[styles.step, !useCompactLayout() && styles.row]}>
        <NumberBadge value={stepNumber} tone="danger" />
        <View style={styles.texts}>
          <AppText variant="heading">{t(`emergency.step.${step.id}.title`)}</AppText>
          <AppText>{t(`emergency.step.${step.id}.text`)}</AppText>
        </View>
      </View>
      {step.callees.map(callee => {
        const phoneNumber = phoneNumbers[callee];
        return (
          phoneNumber !== null && (
            <Button
              key={callee}
              label={t(`emergency.call.${callee}`, {phoneNumber})}
              variant={EMERGENCY_VARIANTS[callee] ?? 'tinted'}
              icon={Phone}
              isLarge={callee in EMERGENCY_VARIANTS}
              onPress={() => callNumber(phoneNumber)}
            />
          )
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.md},
  step: {columnGap: SPACING.md, rowGap: SPACING.xs},
  row: {flexDirection: 'row'},
  texts: {flexShrink: 1},
});
