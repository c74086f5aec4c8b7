import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Tone} from '../theme/palette';
import {usePalette} from '../theme/ThemeContext';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
  onPress: () => void;
}

export function IconButton({icon: Icon, label, tone, onPress}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Icon color={tone ? palette[tone].text : palette.text} size={26} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center'},
});
