import express, { Router } from 'express';
import helmet from 'helmet';
import { resolveServerPath } from '../paths';

/** Allows no inline script or style, no other origin and no framing. */
export const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: "'self'",
      formAction: "'self'",
      baseUri: "'none'",
      objectSrc: "'none'",
      frameAncestors: "'none'",
    },
  },
  xFrameOptions: { action: 'deny' },
});

export function createAssetRouter(): Router {
  return Router()
    .use('/fonts', express.static(resolveServerPath('public/fonts'), { maxAge: '30d' }))
    .use(express.static(resolveServerPath('public')))
    .use(express.static(resolveServerPath('dist/browser')));
}
