import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {SPACING} from '../../shared/theme/metrics';
import type {Tone} from '../../shared/theme/palette';

export interface Prompt {
  text: string;
  tone?: Tone;
}

interface RoundLayoutProps {
  prompt: Prompt;
  stimulus: ReactNode;
  /** The answer keys, within reach of the thumb. */
  children: ReactNode;
}

/** The prompt has one line, so that nothing shifts when its text changes. */
export function RoundLayout({prompt, stimulus, children}: RoundLayoutProps): ReactElement {
  return (
    <View style={styles.round}>
      <View style={styles.question}>
        <AppText
          variant="title"
          tone={prompt.tone}
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.prompt}>
          {prompt.text}
        </AppText>
        {stimulus}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  round: {flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg},
  question: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm},
  prompt: {alignSelf: 'stretch', flexShrink: 0},
});
