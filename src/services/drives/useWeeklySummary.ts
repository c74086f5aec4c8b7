import {useCallback, useMemo} from 'react';
import {
  getPreviousWeekStart,
  summarizeWeek,
  type WeeklySummary,
} from '../../domain/drive/weeklySummary';
import {useServices} from '../ServicesContext';
import {useListQuery} from '../storage/useListQuery';
import type {DriveRepository} from './DriveRepository';

export function useWeeklySummary(now: number): WeeklySummary {
  const since = getPreviousWeekStart(now);
  const query = useCallback((list: DriveRepository) => list.listNewest({since}), [since]);
  const recentDrives = useListQuery(useServices().drives, query);
  return useMemo(() => summarizeWeek(recentDrives, now), [recentDrives, now]);
}
