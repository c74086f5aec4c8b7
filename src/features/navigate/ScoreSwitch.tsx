import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesContext';
import {Card} from '../../shared/components/Card';
import {SwitchRow} from '../../shared/components/SwitchRow';
import {useToast} from '../../shared/dialog/useToast';
import {SPACING} from '../../shared/theme/metrics';

export function ScoreSwitch(): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  const {trySave} = useToast();
  const isOn = useStore(settings, state => state.scoresNavigatedTrips);
  return (
    <Card style={styles.card}>
      <SwitchRow
        title={t('navigate.score.title')}
        caption={t('navigate.score.caption')}
        isOn={isOn}
        onChange={scoresNavigatedTrips => trySave(() => settings.update({scoresNavigatedTrips}))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.sm},
});
