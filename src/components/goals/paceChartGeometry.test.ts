import { buildPaceChartGeometry, CHART_INSET } from './paceChartGeometry';

describe('buildPaceChartGeometry', () => {
  test('puts the marker on the last recorded day', () => {
    const series = [
      { date: '2027-01-01', expectedCount: 1, checkCount: 1 },
      { date: '2027-01-02', expectedCount: 2, checkCount: null },
    ];
    expect(buildPaceChartGeometry(series, 200, 100).marker).toEqual([100, 50]);
  });

  test('keeps checks above the expectation inside the chart', () => {
    const series = [{ date: '2027-01-01', expectedCount: 1, checkCount: 3 }];
    expect(buildPaceChartGeometry(series, 200, 100).marker).toEqual([
      200 - CHART_INSET,
      CHART_INSET,
    ]);
  });

  test('puts the marker at the origin before the goal starts', () => {
    const series = [{ date: '2027-01-01', expectedCount: 0, checkCount: null }];
    expect(buildPaceChartGeometry(series, 200, 100).marker).toEqual([
      CHART_INSET,
      100 - CHART_INSET,
    ]);
  });
});
