import { groupRowsByDay } from '../../../src/view/elements/groupRowsByDay';

it('marks the first and the last row of each day', () => {
  const rows = groupRowsByDay([
    { id: 'a', occurredAt: '2027-01-08T18:00:00Z' },
    { id: 'b', occurredAt: '2027-01-08T15:00:00Z' },
    { id: 'c', occurredAt: '2027-01-08T12:00:00Z' },
    { id: 'd', occurredAt: '2027-01-07T12:00:00Z' },
  ]);

  expect(rows).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: false },
    { isFirst: false, isLast: true },
    { isFirst: true, isLast: true },
  ]);
});

it('assigns a row to its date in São Paulo', () => {
  const rows = groupRowsByDay([{ id: 'a', occurredAt: '2027-02-01T00:30:00Z' }]);

  expect(rows).toMatchObject([{ date: '2027-01-31' }]);
});
