import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Tone} from '../theme/palette';
import {AppText} from './AppText';

interface StatisticProps {
  value: string | number;
  label: string;
  tone?: Tone;
  isProminent?: boolean;
}

/** A figure above its label, read as one element. */
export function Statistic({value, label, tone, isProminent = false}: StatisticProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`}>
      <AppText variant={isProminent ? 'display' : 'figure'} tone={tone} isCentered={isProminent}>
        {value}
      </AppText>
      <AppText variant="caption" tone="neutral" isCentered={isProminent}>
        {label}
      </AppText>
    </View>
  );
}
