import {useId, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import type {GradientProps} from '../../src/ports/Gradient';

/** react-native-linear-gradient has no web build, so this draws the gradient in SVG. */
export function FakeGradient({colors, direction, style, children}: GradientProps): ReactElement {
  const gradientId = useId();
  return (
    <View style={[style, styles.clip]}>
      <Svg style={styles.fill} width="100%" height="100%">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            y1="0"
            x2="1"
            y2={direction === 'diagonal' ? 1 : 0}>
            {colors.map((color, index) => (
              <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: {overflow: 'hidden'},
  fill: {position: 'absolute', top: 0, left: 0, zIndex: -1},
});
