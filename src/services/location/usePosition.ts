import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useStore} from 'zustand';
import type {Fix} from '../../domain/drive/sensorData';
import {stabilizeFix} from '../../domain/navigation/displayedPosition';
import type {LocationErrorCode} from '../../ports/LocationProvider';
import type {PermissionStatus} from '../../ports/PermissionGateway';
import {combineSubscriptions} from '../combineSubscriptions';
import {useServices} from '../ServicesContext';

/** What keeps precise fixes from arriving. `noSignal` can also mean that location is off. */
export type PositionProblem = 'noPermission' | 'approximate' | 'noSignal';

export interface Position {
  /** The newest known position. It can be coarse or stale. */
  fix: Fix | null;
  problem: PositionProblem | null;
}

function findProblem(
  permission: PermissionStatus | null,
  error: LocationErrorCode | null,
): PositionProblem | null {
  switch (permission) {
    case null:
      return null;
    case 'granted':
      return error === null ? null : 'noSignal';
    case 'approximate':
      return 'approximate';
    default:
      return 'noPermission';
  }
}

/** Follows the phone's position while the screen is focused. It never prompts for permission. */
export function usePosition(): Position {
  const {location, permissions} = useServices();
  const permission = useStore(permissions.statuses, statuses => statuses.location);
  const error = useStore(location.store, state => state.error);
  const [fix, setFix] = useState(location.store.getState().lastFix);

  useFocusEffect(
    useCallback(() => {
      if (permission !== 'granted' && permission !== 'approximate') {
        return undefined;
      }
      const readLastFix = (): void => {
        const {lastFix} = location.store.getState();
        setFix(displayedFix => stabilizeFix(displayedFix, lastFix));
      };
      readLastFix();
      // The store also carries the system's cached fix, which a subscriber does not get.
      return combineSubscriptions(
        location.store.subscribe(readLastFix),
        location.subscribe(() => undefined),
      );
    }, [location, permission]),
  );

  return {fix, problem: findProblem(permission, error)};
}
