export { RootLayout as default } from '@/screens/layouts/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/screens/CrashScreen';
