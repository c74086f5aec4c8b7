import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesContext';
import type {ResultRef} from '../../services/sharing/resultRef';
import {useShareStatus} from '../../services/sharing/useShareStatus';
import {AppText} from '../../shared/components/AppText';
import {Banner} from '../../shared/components/Banner';
import {Button} from '../../shared/components/Button';
import {Card} from '../../shared/components/Card';
import {Grid} from '../../shared/components/Grid';
import {SwitchRow} from '../../shared/components/SwitchRow';
import {useToast} from '../../shared/dialog/useToast';
import {SPACING} from '../../shared/theme/metrics';

const STATUS_STYLES = {
  waiting: {icon: Clock, tone: 'primary'},
  shared: {icon: CircleCheck, tone: 'success'},
  refused: {icon: CircleAlert, tone: 'danger'},
  withdrawing: {icon: Clock, tone: 'warning'},
} as const;

/** The Share toggle of one result. Leaving the screen publishes a waiting result at once. */
export function ShareCard({resultType, resultId}: ResultRef): ReactElement {
  const {t} = useTranslation();
  const {trySave} = useToast();
  const {connectivity, family, sharing} = useServices();
  const ref = {resultType, resultId};
  const status = useShareStatus(sharing, ref);
  const isOnline = useStore(connectivity, state => state.isOnline);
  const watchers = useStore(family.links.store, state => state.watchers);
  const names = watchers
    .map(({name}) => t('family.person', {name}))
    .join(t('sharing.nameSeparator'));

  useEffect(() => () => sharing.skipDelay({resultType, resultId}), [sharing, resultType, resultId]);

  function setShared(isShared: boolean): void {
    trySave(() => (isShared ? sharing.share(ref) : sharing.withdraw(ref)));
  }

  return (
    <Card style={styles.card}>
      <View>
        <SwitchRow
          title={t('sharing.toggle')}
          isOn={status !== 'private' && status !== 'withdrawing'}
          onChange={setShared}
        />
        <AppText variant="caption" tone="neutral">
          {watchers.length > 0
            ? t(`sharing.audience.${resultType}`, {names})
            : t('sharing.audience.nobody')}
        </AppText>
      </View>
      {status !== 'private' && (
        <Banner
          {...STATUS_STYLES[status]}
          title={t(`sharing.status.${status}`)}
          message={t(
            `sharing.detail.${status === 'waiting' && !isOnline ? 'waitingOffline' : status}`,
          )}
        />
      )}
      {status === 'refused' && (
        <Grid columnCount={2}>
          <Button
            label={t('sharing.retry')}
            variant="tinted"
            onPress={() => trySave(() => sharing.retry(ref))}
          />
          <Button label={t('common.cancel')} variant="outline" onPress={() => setShared(false)} />
        </Grid>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: SPACING.sm},
});
