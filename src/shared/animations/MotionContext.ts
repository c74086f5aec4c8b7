import {createContext, useContext} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

/** The drive screen provides false: nothing moves in front of a driver. */
export const MotionContext = createContext(true);

export function useMotionEnabled(): boolean {
  const isReduced = useReducedMotion();
  return useContext(MotionContext) && !isReduced;
}
