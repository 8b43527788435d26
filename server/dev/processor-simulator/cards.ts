import { randomInt, randomUUID } from 'node:crypto';
import cardValidator from 'card-validator';
import { getCardBrand } from '../../../domain/cards';
import type {
  AuthorizationRequest,
  AuthorizationResult,
  CardData,
  DeclineReason,
} from '../../src/processor/cards';
import { findCardNumber } from './emvData';
import type { Fault } from './faults';
import type { Simulator } from './Simulator';

export interface SimulatedAuthorization {
  amountCents: number;
  result: AuthorizationResult;
}

const APPROVED_CARD_NUMBER = '5555555555554444';
const DECLINE_REASON_BY_CARD_NUMBER: Record<string, DeclineReason> = {
  '4000000000000002': 'issuer_declined',
  '4000000000009995': 'insufficient_funds',
  '4000000000009979': 'card_blocked',
  '4000000000003220': 'pin_required',
};

function decideAuthorization(cardData: CardData, fault?: Fault): AuthorizationResult {
  const cardNumber =
    cardData.entryMode === 'typed' ? cardData.number : findCardNumber(cardData.emvData);
  if (!cardNumber) {
    return { status: 'declined', declineReason: 'invalid_card' };
  }
  const card = {
    cardBrand: getCardBrand(cardValidator.number(cardNumber).card?.type) ?? 'unknown',
    last4: cardNumber.slice(-4),
  };
  const declineReason =
    fault === 'decline' ? 'insufficient_funds' : DECLINE_REASON_BY_CARD_NUMBER[cardNumber];
  if (declineReason) {
    return { ...card, status: 'declined', declineReason };
  }
  const authorizationCode = String(randomInt(100_000, 1_000_000));
  return { ...card, status: 'approved', paymentId: randomUUID(), authorizationCode };
}

export function simulateCards(simulator: Simulator): Map<string, SimulatedAuthorization> {
  const authorizations = new Map<string, SimulatedAuthorization>();

  function keepFirstResult(
    reference: string,
    authorization: SimulatedAuthorization,
  ): AuthorizationResult {
    const firstAuthorization = authorizations.get(reference) ?? authorization;
    authorizations.set(reference, firstAuthorization);
    return firstAuthorization.result;
  }

  simulator.addCall(
    '/authorizations',
    ({ reference, amountCents, card }: AuthorizationRequest, fault) =>
      keepFirstResult(reference, { amountCents, result: decideAuthorization(card, fault) }),
  );
  simulator.addCall(
    '/authorizations/status',
    ({ reference }: { reference: string }) => authorizations.get(reference)?.result,
  );
  simulator.addCall('/authorizations/void', ({ reference }: { reference: string }) =>
    keepFirstResult(reference, {
      amountCents: 0,
      result: { status: 'declined', declineReason: 'processing_error' },
    }),
  );
  simulator.addSection(() => ({
    title: 'Test cards',
    description: 'Use any future expiry, CVV and name. Every other valid number is approved.',
    rows: [
      { label: APPROVED_CARD_NUMBER, detail: 'Approved' },
      ...Object.entries(DECLINE_REASON_BY_CARD_NUMBER).map(([cardNumber, declineReason]) => ({
        label: cardNumber,
        detail: `Declined: ${declineReason}`,
      })),
    ],
  }));
  return authorizations;
}
