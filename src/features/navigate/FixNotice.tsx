import History from 'lucide-react-native/icons/history';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Fix} from '../../domain/drive/sensorData';
import {isPreciseFix} from '../../domain/location/fixQuality';
import {isStaleFix} from '../../domain/navigation/displayedPosition';
import {useNow} from '../../services/useNow';
import {Banner} from '../../shared/components/Banner';
import {useFormatter} from '../../shared/format/useFormatter';

/** Warns that distances are measured from a stale or a coarse fix. */
export function FixNotice({fix}: {fix: Fix}): ReactElement | null {
  const {t} = useTranslation();
  const {formatAge} = useFormatter();
  const now = useNow();
  if (isStaleFix(fix, now)) {
    const age = formatAge(fix.timestampMs, now);
    return <Banner icon={History} tone="warning" message={t('navigate.nearby.stale', {age})} />;
  }
  return isPreciseFix(fix) ? null : (
    <Banner icon={LocateOff} tone="warning" message={t('navigate.nearby.coarse')} />
  );
}
