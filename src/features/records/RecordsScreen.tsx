import {type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {DriveMode} from '../../domain/drive/drive';
import {useServices} from '../../services/ServicesContext';
import {PillTabs} from '../../shared/components/PillTabs';
import {Screen} from '../../shared/components/Screen';
import {joinFacts} from '../../shared/format/createFormatter';
import {SPACING} from '../../shared/theme/metrics';
import {DriveList} from './DriveList';

type RecordsTab = 'drives' | 'clips';

interface RecordsScreenProps {
  tab: RecordsTab;
  onSelectTab: (tab: RecordsTab) => void;
  clipList: ReactElement;
  onStartDrive: (mode: DriveMode) => void;
}

export function RecordsScreen({
  tab,
  onSelectTab,
  clipList,
  onStartDrive,
}: RecordsScreenProps): ReactElement {
  const {t} = useTranslation();
  const clipCount = useStore(useServices().clips.store, state => state.clips.length);
  const clipsLabel =
    clipCount > 0 ? joinFacts(t('records.clips'), `${clipCount}`) : t('records.clips');
  return (
    <Screen title={t('common.tabs.records')} isScrollable={false}>
      <View style={styles.tabs}>
        <PillTabs
          options={[
            {value: 'drives', label: t('records.drives')},
            {value: 'clips', label: clipsLabel},
          ]}
          selectedValue={tab}
          onSelect={onSelectTab}
        />
      </View>
      {tab === 'drives' ? <DriveList onStartDrive={onStartDrive} /> : clipList}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
