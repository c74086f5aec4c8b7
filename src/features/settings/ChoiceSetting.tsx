import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../shared/components/AppText';
import {PillTabs} from '../../shared/components/PillTabs';
import {SPACING} from '../../shared/theme/metrics';

interface ChoiceSettingProps<Value> {
  title: string;
  caption?: string;
  options: readonly {value: Value; label: string}[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function ChoiceSetting<Value>({
  title,
  caption,
  ...choiceProps
}: ChoiceSettingProps<Value>): ReactElement {
  return (
    <View style={styles.setting}>
      <AppText variant="bodyStrong">{title}</AppText>
      <PillTabs role="radio" {...choiceProps} />
      {caption !== undefined && (
        <AppText variant="caption" tone="neutral">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({setting: {gap: SPACING.sm}});
