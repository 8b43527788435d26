import { parseCookie } from 'cookie';
import type { CookieOptions, Request } from 'express';

/** Chromium and Firefox also accept a secure cookie from `http://127.0.0.1`. */
export const COOKIE_OPTIONS: CookieOptions = { httpOnly: true, secure: true, sameSite: 'lax' };

export function readCookie(request: Request, name: string): string | undefined {
  return parseCookie(request.headers.cookie ?? '')[name];
}
