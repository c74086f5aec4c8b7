import House from 'lucide-react-native/icons/house';
import Navigation from 'lucide-react-native/icons/navigation';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {IconBadge} from '../../shared/components/IconBadge';
import {Touchable} from '../../shared/components/Touchable';
import {useNativeViews} from '../../shared/NativeViewsContext';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {BRAND} from '../../shared/theme/palette';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';

const BADGE_COLORS = {text: BRAND.onSolid, tint: BRAND.heroOverlay};

interface HomeButtonProps {
  hasHome: boolean;
  onPress: () => void;
}

/** Go Home, or the invitation to save a Home. */
export function HomeButton({hasHome, onPress}: HomeButtonProps): ReactElement {
  const {t} = useTranslation();
  const {Gradient} = useNativeViews();
  const isCompact = useCompactLayout();
  const title = t(hasHome ? 'navigate.goHome' : 'navigate.setHome');
  const caption = t(hasHome ? 'navigate.opensMaps' : 'navigate.setHomeCaption');
  const ActionIcon = hasHome ? Navigation : Plus;
  return (
    <Touchable label={title} accessibilityHint={caption} onPress={onPress}>
      <Gradient colors={BRAND.heroGradient} direction="diagonal" style={styles.card}>
        {!isCompact && <IconBadge icon={House} size={52} colors={BADGE_COLORS} />}
        <View style={styles.texts}>
          <AppText variant="title" color={BRAND.onSolid}>
            {title}
          </AppText>
          <AppText variant="caption" color={BRAND.onSolid}>
            {caption}
          </AppText>
        </View>
        <ActionIcon color={BRAND.onSolid} size={26} />
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.xl,
  },
  texts: {flex: 1},
});
