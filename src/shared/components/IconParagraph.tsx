import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme/metrics';
import type {Tone} from '../theme/palette';
import {useCompactLayout} from '../theme/useCompactLayout';
import {AppText} from './AppText';
import {IconBadge} from './IconBadge';

interface IconParagraphProps {
  icon: LucideIcon;
  tone?: Tone;
  text: string;
}

/** One point of an explanation. */
export function IconParagraph({icon, tone, text}: IconParagraphProps): ReactElement {
  return (
    <View style={[styles.paragraph, !useCompactLayout() && styles.row]}>
      <IconBadge icon={icon} tone={tone} />
      <AppText>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  paragraph: {columnGap: SPACING.md, rowGap: SPACING.xs},
  row: {flexDirection: 'row', alignItems: 'center'},
});
