import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import Video from 'lucide-react-native/icons/video';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import type {Clip} from '../../domain/clips/clip';
import {useServices} from '../../services/ServicesContext';
import {useNow} from '../../services/useNow';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {StateView} from '../../shared/components/StateView';
import {useFormatter} from '../../shared/format/useFormatter';
import {SPACING} from '../../shared/theme/metrics';
import {ClipRow} from './ClipRow';
import {StorageCard} from './StorageCard';

/** The Clips tab of Records. It scrolls by itself and brings its own side padding. */
export function ClipList(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useNow();
  const clips = useStore(useServices().clips.store, state => state.clips);

  if (clips.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.content, styles.empty]}>
        <StateView
          icon={Video}
          title={t('clips.list.emptyTitle')}
          message={t('clips.list.emptyBody')}
          action={{
            label: t('clips.list.emptyAction'),
            onPress: () => navigation.navigate('Tabs', {screen: 'Home'}, {pop: true}),
          }}
        />
      </ScrollView>
    );
  }

  const formatDay = (clip: Clip): string => formatter.formatDay(clip.triggeredAt, now, 'long');
  const rows = clips.map((clip, index) => ({
    clip,
    heading: index > 0 && formatDay(clips[index - 1]) === formatDay(clip) ? null : formatDay(clip),
  }));
  return (
    <FlashList
      data={rows}
      keyExtractor={({clip}) => clip.id}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<StorageCard clips={clips} />}
      renderItem={({item: {clip, heading}}) => (
        <View style={styles.row}>
          {heading !== null && <SectionLabel>{heading}</SectionLabel>}
          <ClipRow
            clip={clip}
            onPress={() => navigation.navigate('ClipPlayer', {clipId: clip.id})}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
  empty: {flexGrow: 1},
  row: {gap: SPACING.sm, paddingTop: SPACING.md},
});
