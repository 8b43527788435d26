import { expect, it } from 'vitest';
import { getTedSchedule } from '../../src/formats/tedSchedule';

it.each(['2029-03-06T06:30:00-03:00', '2029-03-06T16:59:59.999-03:00'])(
  'runs a TED submitted at %s immediately',
  submittedAt => {
    expect(getTedSchedule(new Date(submittedAt))).toEqual({ immediate: true, scheduledFor: null });
  },
);

it.each([
  ['before opening', '2029-03-06T06:29:59.999-03:00', '2029-03-06T06:30:00-03:00'],
  ['at closing', '2029-03-06T17:00:00-03:00', '2029-03-07T06:30:00-03:00'],
  ['after midnight UTC', '2029-03-08T23:00:00-03:00', '2029-03-09T06:30:00-03:00'],
  ['on a Saturday', '2029-03-10T11:00:00-03:00', '2029-03-12T06:30:00-03:00'],
  ['early on a holiday', '2029-05-01T05:00:00-03:00', '2029-05-02T06:30:00-03:00'],
  ['on the evening before Carnival', '2029-02-09T18:00:00-03:00', '2029-02-14T06:30:00-03:00'],
])('schedules a TED submitted %s for the next opening', (_description, submittedAt, opensAt) => {
  expect(getTedSchedule(new Date(submittedAt))).toEqual({
    immediate: false,
    scheduledFor: new Date(opensAt),
  });
});
