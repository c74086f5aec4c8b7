import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING} from '../theme/metrics';
import type {Palette} from '../theme/palette';
import {useStyles} from '../theme/ThemeContext';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface PillTabsProps<Value> {
  options: readonly {value: Value; label: string}[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** `radio` for a setting, `tab` for switching the content below. */
  role?: 'tab' | 'radio';
}

export function PillTabs<Value>({
  options,
  selectedValue,
  onSelect,
  role = 'tab',
}: PillTabsProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} style={styles.list}>
      {options.map(({value, label}) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={String(value)}
            role={role}
            label={label}
            {...(role === 'tab' ? {'aria-selected': isSelected} : {'aria-checked': isSelected})}
            onPress={() => onSelect(value)}
            style={[styles.pill, isSelected && styles.selectedPill]}>
            <AppText variant="bodyStrong" tone={isSelected ? 'primary' : 'neutral'} isCentered>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    list: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
    pill: {
      maxWidth: '100%',
      paddingHorizontal: SPACING.lg,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
    selectedPill: {borderColor: palette.primary.fill, backgroundColor: palette.primary.tint},
  });
