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

// The first three features start extra renderers for every browser context. This flag replaces
// Playwright's own, so it repeats the features that affect timing or use the network.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
];

export const CHROMIUM_ARGS = ['--disable-gpu', `--disable-features=${DISABLED_FEATURES.join(',')}`];
