// One cookie holds a random token. Before sign-in it only anchors the CSRF token; sign-in replaces
// it with the token of a session.
import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Dependencies } from '../../dependencies';
import { COOKIE_OPTIONS, readCookie } from '../../web/cookies';
import { renderErrorPage } from '../../web/errorPages';
import { createToken, hashToken } from '../auth/secrets';
import { findSessionReviewer, type Reviewer } from './reviewerQueries';

export const SIGN_IN_PATH = '/back-office/sign-in';

// The prefix keeps a sibling subdomain from setting this cookie.
const SESSION_COOKIE = '__Host-reviewer';

export function readSessionToken(request: Request): string {
  return readCookie(request, SESSION_COOKIE) ?? '';
}

export function setSessionToken(response: Response, token: string): void {
  response.cookie(SESSION_COOKIE, token, COOKIE_OPTIONS);
}

export function clearSessionToken(response: Response): void {
  response.clearCookie(SESSION_COOKIE, COOKIE_OPTIONS);
}

function deriveCsrfToken(sessionToken: string): string {
  return createHmac('sha256', sessionToken).update('csrf').digest('base64url');
}

/** Returns the value of a form's `csrfToken` field, and sets the cookie if the browser has none. */
export function issueCsrfToken(response: Response): string {
  let sessionToken = readSessionToken(response.req);
  if (sessionToken === '') {
    sessionToken = createToken();
    setSessionToken(response, sessionToken);
  }
  return deriveCsrfToken(sessionToken);
}

function hasValidCsrfToken(request: Request): boolean {
  const sessionToken = readSessionToken(request);
  const csrfToken: unknown = request.body?.csrfToken;
  if (sessionToken === '' || typeof csrfToken !== 'string') {
    return false;
  }
  const expected = Buffer.from(deriveCsrfToken(sessionToken));
  const actual = Buffer.from(csrfToken);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

export const requireCsrfToken: RequestHandler = (request, response, next) => {
  if (['GET', 'HEAD'].includes(request.method) || hasValidCsrfToken(request)) {
    next();
  } else {
    renderErrorPage(response, 403, 'formExpired');
  }
};

export function createReviewerGuard({ database, clock }: Dependencies): RequestHandler {
  return async (request, response, next) => {
    const tokenHash = hashToken(readSessionToken(request));
    response.locals.reviewer = await findSessionReviewer(database, tokenHash, clock.now());
    if (response.locals.reviewer) {
      next();
    } else {
      response.redirect(303, SIGN_IN_PATH);
    }
  };
}

/** For the routes that follow `createReviewerGuard`. */
export function getReviewer(response: Response): Reviewer {
  return response.locals.reviewer;
}
