import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TrophyCode} from '../../domain/trophies/trophies';
import {useNativeViews} from '../../shared/NativeViewsContext';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {BRAND, DARK_PALETTE, LIGHT_PALETTE} from '../../shared/theme/palette';
import {usePalette} from '../../shared/theme/ThemeContext';

const ICONS = {firstDrive: Flag, perfect100: Star, steadyFive: Flame, hundredKmSafe: ShieldCheck};

const GOLD_GRADIENT = [DARK_PALETTE.warning.text, LIGHT_PALETTE.warning.fill];

interface TrophyMedalProps {
  code: TrophyCode;
  isEarned: boolean;
  size: number;
}

export function TrophyMedal({code, isEarned, size}: TrophyMedalProps): ReactElement {
  const {Gradient} = useNativeViews();
  const {neutral, warning} = usePalette();
  const Icon = ICONS[code];
  return (
    <View style={[styles.rim, {backgroundColor: isEarned ? `${warning.fill}40` : neutral.tint}]}>
      <Gradient
        colors={isEarned ? GOLD_GRADIENT : [neutral.tint, neutral.tint]}
        direction="diagonal"
        style={[styles.disc, {width: size, height: size, borderRadius: size / 2}]}>
        <Icon color={isEarned ? BRAND.solidInk : neutral.fill} size={size / 2} />
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  rim: {padding: SPACING.xs, borderRadius: RADIUS.pill},
  disc: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
