import {
  chargeDraftSlice,
  chargeDraftStarted,
  chargeDraftUpdated,
} from '../../../src/shared/redux/chargeDraftSlice';
import { sessionEnded } from '../../../src/shared/redux/sessionSlice';
import { buildDraft } from '../../support/charge';

const { reducer } = chargeDraftSlice;
const draft = buildDraft({ method: 'tap', installments: 12, description: 'Linen dress' });

it('returns to one installment when debit is selected', () => {
  expect(reducer(draft, chargeDraftUpdated({ cardFunding: 'debit' })).installments).toBe(1);
});

it('starts a method without a card with no funding', () => {
  expect(reducer(draft, chargeDraftStarted({ method: 'pix' })).cardFunding).toBeNull();
});

it.each([chargeDraftStarted({ method: 'tap' }), sessionEnded('signedOut')])(
  'drops the previous sale on $type',
  action => {
    expect(reducer(draft, action)).toMatchObject({
      grossCents: 0,
      installments: 1,
      description: '',
    });
  },
);
