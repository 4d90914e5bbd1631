import { hashValue } from './digests';

test('a digest is stable, because rows store it', () => {
  expect(hashValue(['title', '우유 사기 😀'])).toBe('d2f38672');
});
