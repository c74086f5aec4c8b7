import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {TROPHY_CODES} from '../../domain/trophies/trophies';
import {useServices} from '../../services/ServicesContext';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {SPACING} from '../../shared/theme/metrics';
import {usePalette} from '../../shared/theme/ThemeContext';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';
import {TrophyMedal} from './TrophyMedal';

/** One card for each trophy that this drive earned. */
export function NewTrophies({driveId}: {driveId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const isCompact = useCompactLayout();
  const earned = useStore(useServices().trophies.store, state => state.earned);
  const codes = TROPHY_CODES.filter(code =>
    earned.some(trophy => trophy.code === code && trophy.driveId === driveId),
  );
  return (
    <>
      {codes.map(code => (
        <Card
          key={code}
          tone="warning"
          action={{
            label: `${t('trophies.newTrophy')}, ${t(`trophies.${code}.name`)}`,
            onPress: () => navigation.navigate('Trophies'),
          }}
          style={styles.card}>
          <TrophyMedal code={code} isEarned size={40} />
          <View style={styles.texts}>
            <AppText variant="label" tone="warning">
              {t('trophies.newTrophy')}
            </AppText>
            <AppText variant="bodyStrong">{t(`trophies.${code}.name`)}</AppText>
          </View>
          {!isCompact && <ChevronRight color={palette.warning.text} size={20} />}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: SPACING.md},
  texts: {flex: 1},
});
