import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import List from 'lucide-react-native/icons/list';
import Navigation from 'lucide-react-native/icons/navigation';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {useServices} from '../services/ServicesContext';
import {AppText} from '../shared/components/AppText';
import {Touchable} from '../shared/components/Touchable';
import {RADIUS, SPACING} from '../shared/theme/metrics';
import {BRAND, type Palette} from '../shared/theme/palette';
import {usePalette, useStyles} from '../shared/theme/ThemeContext';

const MAX_BADGE_COUNT = 9;

const TABS = [
  {name: 'Home', icon: House, labelKey: 'common.tabs.home'},
  {name: 'Records', icon: List, labelKey: 'common.tabs.records'},
  {name: 'Family', icon: Users, labelKey: 'common.tabs.family'},
  {name: 'Navigate', icon: Navigation, labelKey: 'common.tabs.navigate'},
  {name: 'Settings', icon: Settings, labelKey: 'common.tabs.settings'},
] as const;

/** Unlike the library's bar, this one grows with the font scale, so that labels stay whole. */
export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const unreadCount = useStore(useServices().family.feed.unread, unread => unread.count);
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {TABS.map(({name, icon: Icon, labelKey}) => {
        const isSelected = state.routes[state.index].name === name;
        const tone = isSelected ? 'primary' : 'neutral';
        const badgeCount = name === 'Family' ? unreadCount : 0;
        const title = t(labelKey);
        return (
          <Touchable
            key={name}
            role="tab"
            label={badgeCount > 0 ? t('common.tabs.unread', {title, count: badgeCount}) : title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <View style={[styles.icon, isSelected && styles.selectedIcon]}>
              <Icon color={palette[tone].text} size={22} />
              {badgeCount > 0 && (
                <View style={styles.badge}>
                  <AppText variant="small" color={BRAND.onSolid} isCentered>
                    {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                  </AppText>
                </View>
              )}
            </View>
            <AppText variant="small" tone={tone}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: palette.border,
      backgroundColor: palette.background,
    },
    tab: {flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 6},
    icon: {width: 56, alignItems: 'center', paddingVertical: SPACING.xs, borderRadius: RADIUS.pill},
    selectedIcon: {backgroundColor: palette.primary.tint},
    badge: {
      position: 'absolute',
      top: -SPACING.xs,
      left: 39,
      minWidth: 20,
      paddingHorizontal: SPACING.xs,
      paddingVertical: 2,
      borderRadius: RADIUS.pill,
      backgroundColor: BRAND.solidRed,
    },
  });
