import {useEffect, useState} from 'react';
import {MINUTE_MS} from '../domain/units';
import {combineSubscriptions} from './combineSubscriptions';
import {useServices} from './ServicesContext';

/** The current time, refreshed every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs: number = MINUTE_MS): number {
  const {clock, lifecycle} = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const refresh = (): void => setNow(clock.now());
    return combineSubscriptions(
      clock.setInterval(refresh, intervalMs),
      lifecycle.subscribe(isInForeground => isInForeground && refresh()),
    );
  }, [clock, lifecycle, intervalMs]);
  return now;
}
