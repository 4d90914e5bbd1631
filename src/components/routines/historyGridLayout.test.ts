import { buildGridBands } from './historyGridLayout';

const buildYear = (maxColumnCount) =>
  buildGridBands(
    { start: '2027-01-01', end: '2027-12-31' },
    { weekStart: 'mon', maxColumnCount, getCellColor: () => 'gold' },
  );

describe('buildGridBands', () => {
  test('wraps a year into bands of equal width', () => {
    expect(buildYear(29).map((band) => band.columnCount)).toEqual([27, 27]);
  });

  test('draws one cell for each day of the range', () => {
    const path = buildYear(29)
      .map((band) => band.pathsByColor.get('gold'))
      .join('');
    expect(path.match(/M/g)).toHaveLength(365);
  });

  test('lays a short range out in rows, with one cell for each day', () => {
    const [band] = buildGridBands(
      { start: '2027-01-01', end: '2027-01-25' },
      { weekStart: 'mon', maxColumnCount: 29, getCellColor: () => 'gold' },
    );
    expect(band.rowCount).toBe(2);
    expect(band.pathsByColor.get('gold').match(/M/g)).toHaveLength(25);
  });

  test('labels each month of a single band once', () => {
    expect(buildYear(60)[0].monthLabels).toHaveLength(12);
  });
});
