import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { selectWeekStart } from '@/db/selectors/rows';
import { useAppSelector } from '@/hooks/store';
import { useDeviceSetting } from '@/hooks/useDeviceSetting';
import { ClockProvider } from '@/shared/clock';
import { DialogProvider } from '@/shared/components/dialog/DialogProvider';
import { ToastProvider } from '@/shared/components/toast/ToastProvider';
import { DoubleTapGuard } from '@/shared/doubleTap/DoubleTapGuard';
import { LingeringRowsProvider } from '@/shared/lingeringRows';
import { WeekStartContext } from '@/shared/WeekStartContext';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { SystemChrome } from './SystemChrome';

type InterfaceProvidersProps = { children: ReactNode };

/** The contexts that the shared components read. */
export function InterfaceProviders({ children }: InterfaceProvidersProps) {
  const [themePreference] = useDeviceSetting('themePreference');
  const weekStart = useAppSelector(selectWeekStart);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider preference={themePreference}>
          <SystemChrome>
            <ClockProvider>
              <WeekStartContext value={weekStart}>
                <ToastProvider>
                  <DoubleTapGuard>
                    <DialogProvider>
                      <LingeringRowsProvider>{children}</LingeringRowsProvider>
                    </DialogProvider>
                  </DoubleTapGuard>
                </ToastProvider>
              </WeekStartContext>
            </ClockProvider>
          </SystemChrome>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
