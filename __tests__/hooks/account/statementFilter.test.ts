import {
  createEmptyFilter,
  switchView,
  toStatementQuery,
} from '../../../src/hooks/account/statementFilter';

const STATEMENT = createEmptyFilter('statement');

it.each([
  [{}, {}],
  [
    { category: 'pix', direction: 'in' },
    { type: 'pix_in,pix_out', direction: 'in' },
  ],
  [{ period: { period: 'today' } }, { period: 'today' }],
  [{ view: 'transfers' }, { type: 'pix_in,pix_out,ted_out,p2p_in,p2p_out,refund' }],
])('turns the filter %j into the query %j', (overrides, expectedQuery) => {
  expect(toStatementQuery({ ...STATEMENT, ...overrides })).toEqual(expectedQuery);
});

it.each([
  ['ted', 'ted'],
  ['bill', undefined],
])('turns the category %s into %s on a switch to transfers', (category, expectedCategory) => {
  expect(switchView({ ...STATEMENT, category }, 'transfers').category).toBe(expectedCategory);
});
