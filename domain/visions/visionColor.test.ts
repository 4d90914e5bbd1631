import { getVisionColor, suggestVisionColor } from './visionColor';
import { buildVision } from '../../test/support/rows';

describe('getVisionColor', () => {
  test('falls back to gold for an unknown color', () => {
    expect(getVisionColor(buildVision({ color: '#123456' }))).toBe('gold');
  });
});

describe('suggestVisionColor', () => {
  test('returns the first unused color', () => {
    expect(
      suggestVisionColor([buildVision({ color: 'gold' }), buildVision({ color: 'rose' })]),
    ).toBe('violet');
  });
});
