import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {RADIUS} from '../../shared/theme/metrics';
import type {Tone} from '../../shared/theme/palette';
import {usePalette} from '../../shared/theme/ThemeContext';
import {useCompactLayout} from '../../shared/theme/useCompactLayout';

export const CODE_CELL_GAP = 6;

interface CodeCellProps {
  /** The border's colour. Without it the cell is tinted, for a code that is only shown. */
  outlineTone?: Tone;
  children: ReactNode;
}

/** One character of an invite code. Six must fit in a row at any font scale. */
export function CodeCell({outlineTone, children}: CodeCellProps): ReactElement {
  const palette = usePalette();
  const isCompact = useCompactLayout();
  const colors = outlineTone
    ? {backgroundColor: palette.surface, borderColor: palette[outlineTone].fill}
    : {backgroundColor: palette.primary.tint, borderColor: palette.primary.tint};
  return (
    <View aria-hidden style={[styles.cell, colors]}>
      <AppText variant={isCompact ? 'figure' : 'display'}>{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 2,
  },
});
