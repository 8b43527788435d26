import { DateTime } from 'luxon';
import { getNextBusinessDay, isBusinessDay } from '../../../domain/businessDays';
import { BUSINESS_TIME_ZONE, getBusinessDate, type IsoDate } from '../../../domain/isoDate';

const OPENING_TIME = '06:30';
const CLOSING_TIME = '17:00';

type TedSchedule =
  { immediate: true; scheduledFor: null } | { immediate: false; scheduledFor: Date };

/** A TED runs from 06:30 inclusive to 17:00 exclusive on business days, or at the next opening. */
export function getTedSchedule(submittedAt: Date): TedSchedule {
  const date = getBusinessDate(submittedAt);
  if (!isBusinessDay(date) || submittedAt >= getInstant(date, CLOSING_TIME)) {
    return { immediate: false, scheduledFor: getInstant(getNextBusinessDay(date), OPENING_TIME) };
  }
  const opensAt = getInstant(date, OPENING_TIME);
  if (submittedAt < opensAt) {
    return { immediate: false, scheduledFor: opensAt };
  }
  return { immediate: true, scheduledFor: null };
}

function getInstant(date: IsoDate, localTime: string): Date {
  return DateTime.fromISO(`${date}T${localTime}`, { zone: BUSINESS_TIME_ZONE }).toJSDate();
}
