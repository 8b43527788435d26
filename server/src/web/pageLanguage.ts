import type { Request, RequestHandler } from 'express';
import { z } from 'zod';
import { getRequestLanguage, type Language } from '../http/language';
import { COOKIE_OPTIONS, readCookie } from './cookies';

const LANGUAGE_COOKIE = '__Host-language';

function parseLanguage(value: unknown): Language | undefined {
  return z.enum(['pt', 'en']).safeParse(value).data;
}

/** The footer's `?lang=` link overrides the browser's language. */
export function getPageLanguage(request: Request): Language {
  return (
    parseLanguage(request.query.lang) ??
    parseLanguage(readCookie(request, LANGUAGE_COOKIE)) ??
    getRequestLanguage(request)
  );
}

export const storeLanguageChoice: RequestHandler = (request, response, next) => {
  const language = parseLanguage(request.query.lang);
  if (language) {
    response.cookie(LANGUAGE_COOKIE, language, COOKIE_OPTIONS);
  }
  next();
};
