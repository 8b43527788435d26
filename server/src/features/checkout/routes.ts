import { Router, type Response } from 'express';
import { z } from 'zod';
import { normalizeCardExpiry } from '../../../../domain/cards';
import { getBusinessDate } from '../../../../domain/isoDate';
import type { Dependencies } from '../../dependencies';
import { getClientAddress } from '../../http/route';
import { parseInput } from '../../http/validation';
import { applyRateLimitError, hasErrorCode, parseForm } from '../../web/forms';
import { typedCardSchema, type TypedCard } from '../authorizations/typedCard';
import type { PublicCharge } from '../charges/publicService';
import { findCardFormErrors, type CardFormErrors } from './cardFormErrors';
import { renderBuyerPage, renderOutcomePage } from './renderBuyerPage';
import {
  getAttemptOutcome,
  requirePublicCharge,
  submitCheckout,
  type AttemptOutcome,
} from './service';

/** The `attempt` parameter after a submission that found the link busy, paid or closed. */
const SKIPPED_ATTEMPT = 'skipped';

/** Lets a blank name through, so that it is reported beside its field. */
const cardFormSchema = typedCardSchema.extend({
  holderName: typedCardSchema.shape.holderName.or(z.string().trim().length(0)),
});

/** Has no field for the card number or the CVV, which never return to the browser. */
interface CardFormState {
  values?: { expiry: string; holderName: string };
  errors?: CardFormErrors;
  waitMinutes?: number;
  attempt?: AttemptOutcome;
}

function renderCheckout(
  { clock }: Dependencies,
  response: Response,
  link: PublicCharge,
  form: CardFormState,
): void {
  if (link.state !== 'open') {
    renderOutcomePage(response, link, { attempt: form.attempt });
    return;
  }
  renderBuyerPage(response, 'checkout', link, {
    ...form,
    path: `/pay/${link.charge.token}`,
    expiresAt: link.charge.expiresAt,
    businessDate: getBusinessDate(clock.now()),
  });
}

/** A card number typed into the wrong field must not return to the browser either. */
function getRetainedValues({ expiry, holderName }: TypedCard): CardFormState['values'] {
  return {
    expiry: normalizeCardExpiry(expiry) ?? '',
    holderName: holderName.replace(/\d/g, '').trim(),
  };
}

export function createCheckoutRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/pay/:token', async (request, response) => {
    const link = await requirePublicCharge(dependencies, 'link', request.params.token);
    const attemptId = request.query.attempt;
    const attempt = typeof attemptId === 'string' ? getAttemptOutcome(link, attemptId) : undefined;
    renderCheckout(dependencies, response, link, { attempt });
  });

  router.post('/pay/:token', parseForm, async (request, response) => {
    const { token } = request.params;
    const link = await requirePublicCharge(dependencies, 'link', token);
    const card = parseInput(cardFormSchema, request.body);
    const values = getRetainedValues(card);
    const errors = findCardFormErrors(card, getBusinessDate(dependencies.clock.now()));
    if (Object.keys(errors).length > 0) {
      renderCheckout(dependencies, response.status(422), link, { values, errors });
      return;
    }
    try {
      const attemptId = await submitCheckout(dependencies, token, card, getClientAddress(request));
      response.redirect(303, `/pay/${token}?attempt=${attemptId ?? SKIPPED_ATTEMPT}`);
    } catch (error) {
      if (!hasErrorCode(error, 'rate_limited')) {
        throw error;
      }
      const waitMinutes = applyRateLimitError(response, error);
      renderCheckout(dependencies, response, link, { values, waitMinutes });
    }
  });

  return router;
}
