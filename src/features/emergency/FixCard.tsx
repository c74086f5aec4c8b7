import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/history';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Fix} from '../../domain/drive/sensorData';
import {isPreciseFix} from '../../domain/location/fixQuality';
import {isStaleFix} from '../../domain/navigation/displayedPosition';
import {createPinUrl} from '../../domain/navigation/googleMapsUrls';
import {SECOND_MS} from '../../domain/units';
import {useServices} from '../../services/ServicesContext';
import {useNow} from '../../services/useNow';
import {AppText} from '../../shared/components/AppText';
import {Banner} from '../../shared/components/Banner';
import {Card} from '../../shared/components/Card';
import {Chip} from '../../shared/components/Chip';
import {useToast} from '../../shared/dialog/useToast';
import {joinFacts} from '../../shared/format/createFormatter';
import {useFormatter} from '../../shared/format/useFormatter';
import {SPACING} from '../../shared/theme/metrics';
import {describeFix} from './describeFix';

const AGE_REFRESH_INTERVAL_MS = 5 * SECOND_MS;

/** A position to read out, with a warning when it is stale or coarse. */
export function FixCard({fix, children}: {fix: Fix; children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const {formatAge, formatShortDate, formatTime} = useFormatter();
  const {showSuccess} = useToast();
  const services = useServices();
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const {address, addressRomaji, landmark, coordinates, accuracy} = describeFix(services, fix);
  const isStale = isStaleFix(fix, now);
  const age = formatAge(fix.timestampMs, now);
  const describeQuality = (time: string): string =>
    joinFacts(...(accuracy === null ? [] : [accuracy]), t('emergency.position.measured', {time}));

  function copyPosition(): void {
    // An age would be wrong by the time that the pasted text is read.
    const time = `${formatShortDate(fix.timestampMs)} ${formatTime(fix.timestampMs)}`;
    const lines = [address, landmark, coordinates, describeQuality(time), createPinUrl(fix)];
    services.clipboard.setString(lines.filter(Boolean).join('\n'));
    showSuccess(t('common.copied'));
  }

  return (
    <Card
      title={t(isStale ? 'emergency.position.staleTitle' : 'emergency.position.title')}
      accessory={<Chip label={t('common.copy')} icon={Copy} onPress={copyPosition} />}
      style={styles.card}>
      {isStale && (
        <Banner icon={History} tone="warning" message={t('emergency.position.stale', {age})} />
      )}
      {!isStale && !isPreciseFix(fix) && (
        <Banner icon={LocateOff} tone="warning" message={t('emergency.position.coarse')} />
      )}
      {address !== null && (
        <View>
          <AppText variant="figure" accessibilityLanguage="ja">
            {address}
          </AppText>
          {addressRomaji !== null && <AppText tone="neutral">{addressRomaji}</AppText>}
        </View>
      )}
      {landmark !== null && <AppText variant="bodyStrong">{landmark}</AppText>}
      <View>
        <AppText variant="title" selectable>
          {coordinates}
        </AppText>
        <AppText variant="caption" tone="neutral">
          {describeQuality(age)}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, paddingTop: SPACING.sm},
});
