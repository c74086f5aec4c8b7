import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {Card} from '../../shared/components/Card';
import {IconBadge} from '../../shared/components/IconBadge';
import {SPACING} from '../../shared/theme/metrics';
import {BRAND} from '../../shared/theme/palette';
import {usePalette} from '../../shared/theme/ThemeContext';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';

export function EmergencyCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const palette = usePalette();
  const isCompact = useCompactLayout();
  const title = t('home.emergency.title');
  return (
    <Card
      tone="danger"
      action={{label: title, onPress: () => navigation.navigate('Emergency')}}
      style={styles.card}>
      <IconBadge icon={Siren} colors={{text: BRAND.onSolid, tint: BRAND.solidRed}} />
      <View style={styles.texts}>
        <AppText variant="heading" tone="danger">
          {title}
        </AppText>
        <AppText variant="caption" tone="neutral">
          {t('home.emergency.caption')}
        </AppText>
      </View>
      {!isCompact && <ChevronRight color={palette.danger.text} size={22} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', padding: SPACING.md},
  texts: {flex: 1},
});
