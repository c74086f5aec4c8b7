import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {StateView} from '../../shared/components/StateView';
import {useShortLayout} from './useShortLayout';

export function PocketInstruction(): ReactElement {
  const {t} = useTranslation();
  return useShortLayout() ? (
    <View style={styles.centered}>
      <AppText variant="title" isCentered>
        {t('drive.pocket.title')}
      </AppText>
    </View>
  ) : (
    <StateView
      icon={LockKeyhole}
      title={t('drive.pocket.title')}
      message={t('drive.pocket.message')}
    />
  );
}

const styles = StyleSheet.create({
  centered: {flex: 1, justifyContent: 'center'},
});
