import type { Request } from 'express';

export type Language = 'en' | 'pt';

/** Returns English when `Accept-Language` prefers it to Portuguese, and Portuguese otherwise. */
export function getRequestLanguage(request: Request): Language {
  return request.acceptsLanguages('pt', 'en') === 'en' ? 'en' : 'pt';
}
