import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Logo} from '../../shared/components/Logo';
import {useFormatter} from '../../shared/format/useFormatter';
import {SPACING} from '../../shared/theme/metrics';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';

function getPartOfDay(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour >= 4 && hour < 11) {
    return 'morning';
  }
  return hour >= 11 && hour < 18 ? 'afternoon' : 'evening';
}

export function Greeting({now}: {now: number}): ReactElement {
  const {t} = useTranslation();
  const {formatLongDate} = useFormatter();
  const name = useStore(useServices().profile, profile => profile.displayName);
  return (
    <View style={styles.row}>
      {!useCompactLayout() && <Logo size={44} />}
      <View style={styles.texts}>
        <AppText variant="caption" tone="neutral">
          {formatLongDate(now, now)}
        </AppText>
        <AppText role="heading" variant="title">
          {t(`home.greeting.${getPartOfDay(now)}`, {name})}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.sm},
  texts: {flex: 1},
});
