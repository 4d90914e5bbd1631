function loadMetroConfig(apiUrl) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', { ...process.env, EXPO_PUBLIC_API_URL: apiUrl });
  return jest.requireActual('../../metro.config');
}

function startBundle(apiUrl, platform) {
  return loadMetroConfig(apiUrl).transformer.getTransformOptions([], { platform, dev: false });
}

describe.each(['ios', 'android'])('a bundle for %s', (platform) => {
  test.each([
    undefined,
    '',
    'http://localhost:8082',
    'api.example.com',
    'https://',
    'https://api.example.com ',
  ])('fails with EXPO_PUBLIC_API_URL=%p', async (apiUrl) => {
    await expect(startBundle(apiUrl, platform)).rejects.toThrow(
      'EXPO_PUBLIC_API_URL must be an https URL',
    );
  });

  test('accepts an https URL', async () => {
    await expect(startBundle('https://api.example.com/', platform)).resolves.toHaveProperty(
      'transform',
    );
  });
});

test('the web bundle needs no URL', async () => {
  await expect(startBundle(undefined, 'web')).resolves.toHaveProperty('transform');
});

test('bundles for different servers do not share cached modules', () => {
  expect(loadMetroConfig('https://a.example.com').cacheVersion).not.toBe(
    loadMetroConfig('https://b.example.com').cacheVersion,
  );
});
