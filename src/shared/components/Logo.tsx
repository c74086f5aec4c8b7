import {useId, type ReactElement} from 'react';
import Svg, {Circle, Defs, LinearGradient, Path, Rect, Stop} from 'react-native-svg';

/** The drawing of src/assets/brand/logo.svg, from which the app icons are made. */
export function Logo({size}: {size: number}): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor="#1A73E8" />
          <Stop offset="1" stopColor="#12B5CB" />
        </LinearGradient>
      </Defs>
      <Rect width="100" height="100" rx="24" fill={`url(#${gradientId})`} />
      <Circle cx="71" cy="28" r="11.5" fill="#FBBC04" />
      <Path
        d="M17 99C22 80 50 76 50 63C50 55 42 53 50 46C53 43.5 57 43 60 43C54 48 60 51 66 56C78 67 70 84 74 100H24Q20 100 17 99Z"
        fill="#FFFFFF"
      />
      <Path
        d="M47 98C50 84 63 77 61 64C60 58 53 55 54 49"
        fill="none"
        stroke="#1A73E8"
        strokeWidth="2.6"
        strokeLinecap="round"
        strokeDasharray="6 6"
      />
    </Svg>
  );
}
