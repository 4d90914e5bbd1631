import { area, curveLinear, curveStepAfter, line } from 'd3-shape';

import { countDaysBetween } from '@domain/dates/localDate';
import type { AmountPoint, AmountSeries } from '@domain/progress/amountSeries';
import type { Goal } from '@domain/records/types';

type ChartPoint = [x: number, y: number];

/** Also the inset of the plot, which keeps the star inside the chart. */
export const STAR_RADIUS = 10;

/** A total is drawn in steps, and readings are joined by straight lines. */
export function buildAmountChartGeometry(
  { range, recorded, current, planned, forecast, target }: AmountSeries,
  measure: Goal['measure'],
  { width, height }: { width: number; height: number },
) {
  const amounts = [...recorded, ...planned, ...forecast].map((point) => point.amount);
  const minAmount = Math.min(...amounts);
  const amountSpan = Math.max(...amounts) - minAmount || 1;
  const dayCount = countDaysBetween(range.start, range.end) + 1;
  const baselineY = height - STAR_RADIUS;

  function plotPoint({ date, amount }: AmountPoint): ChartPoint {
    const dayShare = (countDaysBetween(range.start, date) + 1) / dayCount;
    const amountShare = (amount - minAmount) / amountSpan;
    return [
      STAR_RADIUS + dayShare * (width - 2 * STAR_RADIUS),
      baselineY - amountShare * (height - 2 * STAR_RADIUS),
    ];
  }

  const curve = measure === 'total' ? curveStepAfter : curveLinear;
  const recordedPoints = recorded.map(plotPoint);
  return {
    baselineY,
    recordedPath: line().curve(curve)(recordedPoints) ?? '',
    recordedArea: area().curve(curve).y0(baselineY)(recordedPoints) ?? '',
    plannedPath: line()(planned.map(plotPoint)) ?? '',
    forecastPath: line()(forecast.map(plotPoint)) ?? '',
    marker: plotPoint(current),
    star: target && plotPoint(target),
  };
}
