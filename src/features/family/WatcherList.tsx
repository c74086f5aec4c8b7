import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SECOND_MS} from '../../domain/units';
import type {LinkedPerson} from '../../services/family/linkedPerson';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {ListRow} from '../../shared/components/ListRow';
import {Touchable} from '../../shared/components/Touchable';
import {useFormatter} from '../../shared/format/useFormatter';
import {SPACING} from '../../shared/theme/metrics';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';
import {Avatar} from './Avatar';
import {useUnlink} from './useUnlink';

export function WatcherList({watchers}: {watchers: LinkedPerson[]}): ReactElement {
  const {t} = useTranslation();
  const {formatFullDate} = useFormatter();
  const isCompact = useCompactLayout();
  const confirmUnlink = useUnlink();
  return (
    <Card style={styles.card}>
      {watchers.map(watcher => {
        const unlinkButton = (
          <Touchable
            label={t('family.unlink.actionFor', {name: watcher.name})}
            onPress={() => confirmUnlink(watcher)}>
            <AppText variant="bodyStrong" tone="danger">
              {t('family.unlink.action')}
            </AppText>
          </Touchable>
        );
        return (
          <View key={watcher.activationId}>
            <ListRow
              title={t('family.person', {name: watcher.name})}
              caption={t('family.watchers.since', {
                date: formatFullDate(watcher.activatedAt.seconds * SECOND_MS),
              })}
              leading={<Avatar {...watcher} />}
              trailing={isCompact ? null : unlinkButton}
            />
            {isCompact && unlinkButton}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.md, paddingRight: SPACING.lg},
});
