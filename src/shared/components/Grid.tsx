import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import {useCompactLayout} from '../theme/useCompactLayout';

interface GridProps {
  columnCount: number;
  /** The column count with large text. */
  compactColumnCount?: number;
  gap?: number;
  /** A child with `flexGrow: 1` fills the height of its row. */
  children: ReactNode;
}

export function Grid({
  columnCount,
  compactColumnCount = 1,
  gap = SPACING.md,
  children,
}: GridProps): ReactElement {
  const rowLength = useCompactLayout() ? compactColumnCount : columnCount;
  const cells = Children.toArray(children);
  return (
    <View style={{gap}}>
      {Array.from({length: Math.ceil(cells.length / rowLength)}, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.row, {gap}]}>
          {Array.from({length: rowLength}, (_, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {cells[rowIndex * rowLength + columnIndex]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  cell: {flex: 1},
});
