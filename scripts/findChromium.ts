import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const [executablePath] = EXECUTABLE_NAMES.flatMap(
    (name) => which.sync(name, { nothrow: true }) ?? [],
  );
  if (!executablePath)
    throw new Error(`Chromium is not on PATH as ${EXECUTABLE_NAMES.join(', ')}.`);
  return executablePath;
}
