import { settingsChanged, type DeviceSettings } from '@/db/settingsSlice';

import { useAppDispatch, useAppSelector } from './store';

/** A setting of this device and its setter, in the shape of `useState`. */
export function useDeviceSetting<Name extends keyof DeviceSettings>(name: Name) {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.settings[name]);

  function setValue(nextValue: DeviceSettings[Name]): void {
    dispatch(settingsChanged({ [name]: nextValue }));
  }

  return [value, setValue] as const;
}
