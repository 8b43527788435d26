import { Router, type Response } from 'express';
import type { Dependencies } from '../../dependencies';
import { getClientAddress } from '../../http/route';
import { parseInput } from '../../http/validation';
import { applyRateLimitError, hasErrorCode } from '../../web/forms';
import { renderPage } from '../../web/renderPage';
import { hashToken } from '../auth/secrets';
import { deleteReviewerSession } from './reviewerQueries';
import { signInReviewer } from './reviewerService';
import { credentialsSchema, signInFormSchema } from './schemas';
import {
  clearSessionToken,
  issueCsrfToken,
  readSessionToken,
  setSessionToken,
  SIGN_IN_PATH,
} from './session';
import { BACK_OFFICE_TEXTS } from './texts';

function renderSignInPage(
  response: Response,
  form: { email: string; isRefused?: boolean; waitMinutes?: number },
): void {
  renderPage(response, 'backOffice/signIn', BACK_OFFICE_TEXTS, {
    ...form,
    csrfToken: issueCsrfToken(response),
  });
}

export function createSignInRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get(SIGN_IN_PATH, (_request, response) => renderSignInPage(response, { email: '' }));

  router.post(SIGN_IN_PATH, async (request, response) => {
    const form = parseInput(signInFormSchema, request.body);
    const credentials = credentialsSchema.safeParse(form).data;
    try {
      const token =
        credentials && (await signInReviewer(dependencies, credentials, getClientAddress(request)));
      if (!token) {
        renderSignInPage(response.status(422), { email: form.email, isRefused: true });
        return;
      }
      setSessionToken(response, token);
      response.redirect(303, '/back-office');
    } catch (error) {
      if (!hasErrorCode(error, 'rate_limited')) {
        throw error;
      }
      const waitMinutes = applyRateLimitError(response, error);
      renderSignInPage(response, { email: form.email, waitMinutes });
    }
  });

  router.post('/back-office/sign-out', async (request, response) => {
    await deleteReviewerSession(dependencies.database, hashToken(readSessionToken(request)));
    clearSessionToken(response);
    response.redirect(303, SIGN_IN_PATH);
  });

  // The page for an expired form links back to the form's path.
  router.get('/back-office/sign-out', (_request, response) => response.redirect('/back-office'));

  return router;
}
