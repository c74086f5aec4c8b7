import {type ReactElement, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {BRAND} from '../../shared/theme/palette';

const WAVE_HEIGHT = 24;

/** Decorates the bottom edge of its parent, and extends under the home bar. */
export function WelcomeWave(): ReactElement {
  const gradientId = useId();
  const lastStopIndex = BRAND.waveGradient.length - 1;
  return (
    <View aria-hidden style={styles.wave}>
      <Svg width="100%" height={WAVE_HEIGHT} viewBox="0 0 100 24" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            {BRAND.waveGradient.map((color, index) => (
              <Stop key={color} offset={index / lastStopIndex} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Path d="M0 8C18 -4 34 6 50 12S82 16 100 2V24H0Z" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  wave: {position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none'},
});
