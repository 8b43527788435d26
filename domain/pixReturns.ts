import { getBusinessDate, getDaysBetween } from './isoDate';

export const PIX_RETURN_PERIOD_DAYS = 90;

/** A received Pix can be returned until the end of the 90th day after `receivedAt`. */
export function isPixReturnPeriodOpen(receivedAt: Date, now: Date): boolean {
  const elapsedDays = getDaysBetween(getBusinessDate(receivedAt), getBusinessDate(now));
  return elapsedDays <= PIX_RETURN_PERIOD_DAYS;
}
