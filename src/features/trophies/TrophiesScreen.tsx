import {useNavigation} from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {findNextTrophy, listTrophyStatuses, TROPHY_CODES} from '../../domain/trophies/trophies';
import {useServices} from '../../services/ServicesContext';
import {Entrance} from '../../shared/animations/Entrance';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {Grid} from '../../shared/components/Grid';
import {IconBadge} from '../../shared/components/IconBadge';
import {Screen} from '../../shared/components/Screen';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';
import {TrophyCard} from './TrophyCard';

export function TrophiesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCompact = useCompactLayout();
  const state = useStore(useServices().trophies.store);
  const next = findNextTrophy(state);
  return (
    <Screen title={t('trophies.title')} onBack={navigation.goBack}>
      <Card style={styles.summary}>
        {!isCompact && <IconBadge icon={Trophy} tone="warning" size={56} />}
        <View style={styles.summaryTexts}>
          <AppText variant="title">
            {t('trophies.earnedCount', {
              earnedCount: state.earned.length,
              totalCount: TROPHY_CODES.length,
            })}
          </AppText>
          <AppText variant="caption" tone="neutral">
            {next
              ? t(`trophies.${next.code}.next`, {remaining: next.target - next.current})
              : t('trophies.allEarned')}
          </AppText>
        </View>
      </Card>
      <Grid columnCount={2}>
        {listTrophyStatuses(state).map((status, index) => (
          <Entrance key={status.code} index={index} style={styles.cell}>
            <TrophyCard {...status} />
          </Entrance>
        ))}
      </Grid>
      <AppText variant="caption" tone="neutral">
        {t('trophies.note')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center'},
  summaryTexts: {flex: 1},
  cell: {flexGrow: 1},
});
