import { area, curveMonotoneX, line } from 'd3-shape';

import { toEpochDay } from '@domain/dates/localDate';
import type { PacePoint } from '@domain/progress/paceSeries';

type ChartPoint = [x: number, y: number];

type PaceChartGeometry = {
  expectedPath: string;
  checkPath: string;
  checkArea: string;
  marker: ChartPoint;
};

/** Keeps the marker and the strokes inside the chart. */
export const CHART_INSET = 6;

/** Each point is plotted at the end of its day, so both lines rise from the origin. */
export function buildPaceChartGeometry(
  series: readonly PacePoint[],
  width: number,
  height: number,
): PaceChartGeometry {
  const epochDays = series.map((point) => toEpochDay(point.date));
  const originDay = Math.min(...epochDays) - 1;
  const dayCount = Math.max(...epochDays) - originDay;
  const maxCount = Math.max(
    1,
    ...series.map((point) => Math.max(point.expectedCount, point.checkCount)),
  );
  const origin: ChartPoint = [CHART_INSET, height - CHART_INSET];

  function plotCounts(field: 'expectedCount' | 'checkCount'): ChartPoint[] {
    const points = series.map(({ date, [field]: count }): ChartPoint => {
      const x = ((toEpochDay(date) - originDay) / dayCount) * (width - 2 * CHART_INSET);
      const y = (count / maxCount) * (height - 2 * CHART_INSET);
      return [origin[0] + x, origin[1] - y];
    });
    return [origin, ...points];
  }

  const checkPoints = plotCounts('checkCount');
  const traceLine = line().curve(curveMonotoneX);
  return {
    expectedPath: traceLine(plotCounts('expectedCount')) ?? '',
    checkPath: traceLine(checkPoints) ?? '',
    checkArea: area().curve(curveMonotoneX).y0(origin[1])(checkPoints) ?? '',
    marker: checkPoints.at(-1) ?? origin,
  };
}
