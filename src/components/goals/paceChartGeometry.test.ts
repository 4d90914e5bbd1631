import { buildPaceChartGeometry, CHART_INSET } from './paceChartGeometry';

describe('buildPaceChartGeometry', () => {
  test('puts the marker on the last count of checks', () => {
    const series = [
      { date: '2027-01-01', expectedCount: 1, checkCount: 1 },
      { date: '2027-01-02', expectedCount: 2, checkCount: 1 },
    ];
    expect(buildPaceChartGeometry(series, 200, 100).marker).toEqual([200 - CHART_INSET, 50]);
  });

  test('keeps checks above the expectation inside the chart', () => {
    const series = [{ date: '2027-01-01', expectedCount: 1, checkCount: 3 }];
    expect(buildPaceChartGeometry(series, 200, 100).marker).toEqual([
      200 - CHART_INSET,
      CHART_INSET,
    ]);
  });
});
