import { isRepeatable } from '../../../src/hooks/account/movementActions';
import { buildMovement } from '../../support/fixtures';

it.each([
  ['a sent Pix', true, -100, { kind: 'pix' }],
  ['a TED', true, -100, { kind: 'ted' }],
  ['a P2P transfer', true, -100, { kind: 'p2p' }],
  ['a received Pix', false, 100, { kind: 'pix' }],
  ['a single-use Pix code', false, -100, { kind: 'pix', isSingleUse: true }],
  ['a bill', false, -100, { kind: 'bill' }],
  ['a Pix return', false, -100, { kind: 'pixReturn' }],
  ['a fee', false, -100, null],
])('isRepeatable for %s is %s', (_name, expectedResult, amountCents, destination) => {
  expect(isRepeatable(buildMovement({ amountCents, destination }))).toBe(expectedResult);
});
