import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { statusChanged } from '@/db/statusSlice';
import type { DeviceCalendars } from '@/services/deviceCalendars/DeviceCalendars';

import { useAppDispatch } from '../store';
import { useDeviceSetting } from '../useDeviceSetting';

export function useDeviceCalendarSettings(service: DeviceCalendars) {
  const dispatch = useAppDispatch();
  const [calendarIds, setCalendarIds] = useDeviceSetting('deviceCalendarIds');
  const isEnabled = calendarIds !== null;
  const chosenIds = calendarIds ?? [];

  const permissionRequest = useMutation({ mutationFn: () => service.requestPermission() });
  const canList = isEnabled && !permissionRequest.isPending;
  // The data is null without permission.
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['deviceCalendars'],
    queryFn: async () => ((await service.hasPermission()) ? service.listCalendars() : null),
    enabled: canList,
  });

  // The user may be returning from the system's settings.
  useEffect(() => {
    if (!canList) return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [canList, refetch]);

  function changeCalendarIds(nextIds: string[] | null) {
    dispatch(statusChanged({ deviceOccurrences: [] }));
    setCalendarIds(nextIds);
  }

  function setEnabled(shouldEnable: boolean) {
    if (shouldEnable) permissionRequest.mutate();
    changeCalendarIds(shouldEnable ? [] : null);
  }

  function setCalendarChosen(id: string, isChosen: boolean) {
    changeCalendarIds(isChosen ? [...chosenIds, id] : chosenIds.filter((other) => other !== id));
  }

  return {
    isEnabled,
    chosenIds,
    calendars: canList && data ? data : null,
    isPermissionDenied: canList && !isFetching && data === null,
    hasReadFailed: canList && isError,
    setEnabled,
    setCalendarChosen,
    retryRead: () => void refetch(),
  };
}
