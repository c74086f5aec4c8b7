import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../ports/Gradient';

const START_POINT = {x: 0, y: 0};
const END_POINTS = {horizontal: {x: 1, y: 0}, diagonal: {x: 1, y: 1}};

/** The library's view runs on the legacy interop layer, so a plain View lays out the children. */
export function Gradient({colors, direction, style, children}: GradientProps): ReactElement {
  return (
    <View style={[styles.container, style]}>
      <LinearGradient
        colors={[...colors]}
        start={START_POINT}
        end={END_POINTS[direction]}
        style={StyleSheet.absoluteFill}
        pointerEvents="none"
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {overflow: 'hidden'},
});
