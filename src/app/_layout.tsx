import { CrashScreen } from '@/screens/CrashScreen';

export { RootCrashScreen as ErrorBoundary } from '@/screens/CrashScreen';
export { RootLayout as default } from '@/screens/layouts/RootLayout';

export const unstable_settings = { screenErrorBoundary: CrashScreen };
