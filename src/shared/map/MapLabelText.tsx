import type {ReactElement} from 'react';
import {Circle, Text, type TextProps} from 'react-native-svg';
import {LABEL_METRICS, type MapLabel} from './labelLayout';
import {useMapColors} from './mapColors';

/** From the middle of a line of text down to its baseline. */
const BASELINE_OFFSET_EM = 0.35;

export function MapLabelText({label: {kind, text, x, y}}: {label: MapLabel}): ReactElement {
  const colors = useMapColors();
  const {fontSize, textOffsetY} = LABEL_METRICS[kind];
  const textProps: TextProps = {
    x,
    y: y + textOffsetY + BASELINE_OFFSET_EM * fontSize,
    fontFamily: 'System',
    fontSize,
    fontWeight: kind === 'municipality' ? '700' : '400',
    textAnchor: 'middle',
  };
  return (
    <>
      {kind === 'place' && <Circle cx={x} cy={y} r={2.5} fill={colors.label} />}
      <Text {...textProps} fill="none" stroke={colors.land} strokeWidth={3} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...textProps} fill={colors.label}>
        {text}
      </Text>
    </>
  );
}
