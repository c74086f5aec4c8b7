import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {DriveMode} from '../../domain/drive/drive';
import {AppText} from '../../shared/components/AppText';
import {MODE_ICONS} from '../../shared/components/modeIcons';
import {Touchable} from '../../shared/components/Touchable';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {BRAND, LIGHT_PALETTE} from '../../shared/theme/palette';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';

interface ModeToggleProps {
  modes: readonly DriveMode[];
  selectedMode: DriveMode;
  onSelect: (mode: DriveMode) => void;
}

export function ModeToggle({modes, selectedMode, onSelect}: ModeToggleProps): ReactElement {
  const {t} = useTranslation();
  const isCompact = useCompactLayout();
  return (
    <View role="radiogroup" style={[styles.track, !isCompact && styles.row]}>
      {modes.map(mode => {
        const isSelected = mode === selectedMode;
        const color = isSelected ? BRAND.solidDeepBlue : BRAND.onSolid;
        const Icon = MODE_ICONS[mode];
        return (
          <Touchable
            key={mode}
            role="radio"
            label={t(`common.mode.${mode}`)}
            aria-checked={isSelected}
            onPress={() => onSelect(mode)}
            style={[
              styles.option,
              !isCompact && styles.optionInRow,
              isSelected && styles.selected,
            ]}>
            <Icon color={color} size={20} />
            <AppText variant="bodyStrong" color={color}>
              {t(`common.mode.${mode}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {padding: SPACING.xs, borderRadius: 28, backgroundColor: BRAND.heroOverlay},
  row: {flexDirection: 'row'},
  option: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, borderRadius: RADIUS.pill},
  optionInRow: {flex: 1},
  selected: {backgroundColor: LIGHT_PALETTE.primary.tint},
});
