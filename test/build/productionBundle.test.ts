import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { SAMPLE_VISIONS } from '../../dev/sample/samplePlan';
import { TEST_LOGIN } from '../../dev/testLogin';

const DEV_ONLY_STRINGS = [
  TEST_LOGIN.email,
  TEST_LOGIN.password,
  SAMPLE_VISIONS[0].description,
  '/dev/faults',
  'createMemoryStore',
  'createTimerPushGateway',
];

function readScripts(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith('.js'))
    .map((name) => readFileSync(path.join(directory, name), 'utf8'))
    .join('\n');
}

test.each(['dist/web', 'dist/server'])('%s holds nothing from dev/', (directory) => {
  const scripts = readScripts(directory);

  expect(scripts.includes('/v1/sync/push')).toBe(true);
  expect(DEV_ONLY_STRINGS.filter((text) => scripts.includes(text))).toEqual([]);
});
