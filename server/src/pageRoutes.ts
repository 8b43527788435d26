import { Router } from 'express';
import type { Dependencies } from './dependencies';
import { createBackOfficeRouter } from './features/backOffice/routes';
import { createCheckoutRouter } from './features/checkout/routes';
import { createSlipPageRouter } from './features/slipDocuments/pageRoutes';
import { createPageErrorHandler, renderErrorPage } from './web/errorPages';
import { storeLanguageChoice } from './web/pageLanguage';

/** Serves the HTML pages, and their errors as HTML. */
export function createPageRouter(dependencies: Dependencies): Router {
  const router = Router();
  router.use(storeLanguageChoice);
  router.use(createCheckoutRouter(dependencies));
  router.use(createSlipPageRouter(dependencies));
  router.use(createBackOfficeRouter(dependencies));
  router.use((request, response, next) => {
    if (request.accepts('json', 'html') === 'html') {
      renderErrorPage(response, 404, 'notFound');
    } else {
      next();
    }
  });
  router.use(createPageErrorHandler(dependencies.logger));
  return router;
}
