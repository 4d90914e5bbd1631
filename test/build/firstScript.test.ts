import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

const SCRIPT_DIRECTORY = 'dist/web/_expo/static/js/web';
const MAX_COMPRESSED_BYTES = 600_000;

// The usual cause of a failure is an import from Today or a layout that bypasses src/lazyBundle.ts.
test('the first script stays within its size budget', () => {
  const fileName = readdirSync(SCRIPT_DIRECTORY).find((name) => /^index-.*\.br$/.test(name));

  expect(statSync(path.join(SCRIPT_DIRECTORY, fileName)).size).toBeLessThan(MAX_COMPRESSED_BYTES);
});

test('no two dynamic imports share a module, which would load before the first screen', () => {
  expect(readdirSync(SCRIPT_DIRECTORY).filter((name) => name.startsWith('__common'))).toEqual([]);
});
