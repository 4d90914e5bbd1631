import { parseApiUrl } from './parseApiUrl';

test.each([undefined, '', 'http://localhost:8082', 'api.example.com'])('rejects %p', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
});

test('removes a trailing slash', () => {
  expect(parseApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});
