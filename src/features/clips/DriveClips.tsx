import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../../services/ServicesContext';
import {ListCard} from '../../shared/components/ListRow';
import {SectionLabel} from '../../shared/components/SectionLabel';
import {SPACING} from '../../shared/theme/metrics';
import {usePalette} from '../../shared/theme/ThemeContext';
import {ClipRow} from './ClipRow';

/** The clips of one drive, in the order in which they were saved. */
export function DriveClips({driveId}: {driveId: string}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {primary} = usePalette();
  const {clips, dashcam} = useServices();
  const driveClips = useStore(clips.store).clips.filter(clip => clip.driveId === driveId);
  const isSaving = useStore(dashcam.state, state => state.savingDriveId === driveId);
  if (driveClips.length === 0 && !isSaving) {
    return null;
  }
  return (
    <View style={styles.list}>
      <SectionLabel>{t('clips.driveClips')}</SectionLabel>
      {driveClips.reverse().map(clip => (
        <ClipRow
          key={clip.id}
          clip={clip}
          onPress={() => navigation.navigate('ClipPlayer', {clipId: clip.id})}
        />
      ))}
      {isSaving && (
        <ListCard
          title={t('clips.badge.saving')}
          leading={<ActivityIndicator color={primary.text} style={styles.spinner} />}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.sm},
  spinner: {width: 40},
});
