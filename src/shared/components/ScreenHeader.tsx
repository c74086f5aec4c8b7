import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACING, TOUCH_TARGET} from '../theme/metrics';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  onBack?: () => void;
  /** Shows a cross in place of the back arrow. */
  onClose?: () => void;
  /** Shown at the end, or below the title when there is no room. */
  accessory?: ReactNode;
}

export function ScreenHeader({title, onBack, onClose, accessory}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      <View style={[styles.titleRow, (onBack ?? onClose) && styles.titleRowWithButton]}>
        {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
        {onClose && <IconButton icon={X} label={t('common.close')} onPress={onClose} />}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  titleRow: {flexDirection: 'row', flexShrink: 1, alignItems: 'center', minHeight: TOUCH_TARGET},
  titleRowWithButton: {marginLeft: -SPACING.md},
});
