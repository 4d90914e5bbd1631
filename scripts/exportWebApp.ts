import { execFileSync } from 'node:child_process';

/** Exports the Expo project in `projectDirectory` to `dist/web` inside that directory. */
export function exportWebApp(projectDirectory: string): void {
  const args = ['export', '--platform', 'web', '--output-dir', 'dist/web'];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}
