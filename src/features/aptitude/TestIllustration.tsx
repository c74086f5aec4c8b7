import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import MoveRight from 'lucide-react-native/icons/move-right';
import Pointer from 'lucide-react-native/icons/pointer';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SHAPES, type TestName} from '../../domain/aptitude/rounds';
import {AppText} from '../../shared/components/AppText';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {BRAND, type Palette} from '../../shared/theme/palette';
import {usePalette, useStyles} from '../../shared/theme/ThemeContext';
import {ShapeIcon} from './ShapeIcon';

const KEY_SIZE = 44;
const KEY_GAP = 6;
/** The examples fit this window width, and grow with a wider one. */
const BASE_WINDOW_WIDTH = 330;
const MAX_SCALE = 1.2;
const EXAMPLE_SHAPE = 'star';
const EXAMPLE_DIGIT = 5;

function ExampleKey({isTapped, children}: {isTapped: boolean; children: ReactNode}): ReactElement {
  const styles = useStyles(createStyles);
  const {accent, surface} = usePalette();
  return (
    <View style={[styles.key, isTapped && styles.tappedKey]}>
      {children}
      {isTapped && (
        <View style={styles.pointer}>
          <Pointer color={accent.text} fill={surface} size={34} />
        </View>
      )}
    </View>
  );
}

function CognitionExample(): ReactElement {
  const styles = useStyles(createStyles);
  const {accent} = usePalette();
  return (
    <View style={styles.row}>
      <View style={[styles.key, styles.target]}>
        <ShapeIcon shape={EXAMPLE_SHAPE} size={36} />
      </View>
      <MoveRight color={accent.text} size={26} />
      <View style={styles.grid}>
        {SHAPES.map(shape => (
          <ExampleKey key={shape} isTapped={shape === EXAMPLE_SHAPE}>
            <ShapeIcon shape={shape} size={22} />
          </ExampleKey>
        ))}
      </View>
    </View>
  );
}

function VisualExample(): ReactElement {
  const styles = useStyles(createStyles);
  const {accent} = usePalette();
  return (
    <>
      <View style={[styles.row, styles.window]}>
        {[0.12, 0.3, 1].map(opacity => (
          <AppText key={opacity} variant="display" color={BRAND.onSolid} style={{opacity}}>
            {EXAMPLE_DIGIT}
          </AppText>
        ))}
        <ChevronsRight color={accent.fill} size={32} />
      </View>
      <View style={styles.row}>
        {[EXAMPLE_DIGIT - 1, EXAMPLE_DIGIT, EXAMPLE_DIGIT + 1].map(digit => (
          <ExampleKey key={digit} isTapped={digit === EXAMPLE_DIGIT}>
            <AppText variant="figure">{digit}</AppText>
          </ExampleKey>
        ))}
      </View>
    </>
  );
}

/** A picture of one round. The numbered steps beside it say the same in words. */
export function TestIllustration({test}: {test: TestName}): ReactElement {
  const styles = useStyles(createStyles);
  const scale = Math.min(useWindowDimensions().width / BASE_WINDOW_WIDTH, MAX_SCALE);
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.example, {transform: [{scale}]}]}>
        {test === 'cognition' ? <CognitionExample /> : <VisualExample />}
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    illustration: {
      flexGrow: 1,
      minHeight: 208,
      maxHeight: 300,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.xl,
      backgroundColor: palette.accent.tint,
    },
    example: {alignItems: 'center', gap: SPACING.lg},
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
    grid: {flexDirection: 'row', flexWrap: 'wrap', gap: KEY_GAP, width: 3 * (KEY_SIZE + KEY_GAP)},
    key: {
      width: KEY_SIZE,
      height: KEY_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.md,
      backgroundColor: palette.surface,
    },
    tappedKey: {zIndex: 1, borderWidth: 2, borderColor: palette.accent.fill},
    pointer: {position: 'absolute', top: 24, left: 20},
    target: {width: 64, height: 64, borderRadius: RADIUS.lg},
    window: {
      width: 232,
      height: 76,
      justifyContent: 'center',
      gap: SPACING.lg,
      borderRadius: RADIUS.lg,
      backgroundColor: BRAND.solidInk,
    },
  });
