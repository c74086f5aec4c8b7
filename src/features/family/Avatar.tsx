import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {LinkedPerson} from '../../services/family/linkedPerson';
import {AppText} from '../../shared/components/AppText';
import {RADIUS} from '../../shared/theme/metrics';
import {usePalette} from '../../shared/theme/ThemeContext';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';

/** The first character of a name. It gives its room to the name in the compact layout. */
export function Avatar({name, role}: Pick<LinkedPerson, 'name' | 'role'>): ReactElement | null {
  const tone = role === 'driver' ? 'primary' : 'accent';
  const backgroundColor = usePalette()[tone].tint;
  const [initial] = Array.from(name);
  return useCompactLayout() ? null : (
    <View aria-hidden style={[styles.avatar, {backgroundColor}]}>
      <AppText variant="heading" tone={tone} allowFontScaling={false}>
        {initial}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
