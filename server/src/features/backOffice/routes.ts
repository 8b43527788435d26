import { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { pageQuerySchema } from '../../http/pagination';
import { parseInput } from '../../http/validation';
import { parseForm } from '../../web/forms';
import { listAuditEntries } from './auditQueries';
import { listPendingApplications } from './merchantQueries';
import { createMerchantRouter } from './merchantRoutes';
import { createRecoveryRouter } from './recoveryRoutes';
import { MAX_ROW_COUNT, renderReviewerPage } from './renderReviewerPage';
import { createReviewerGuard, requireCsrfToken } from './session';
import { createSignInRouter } from './signInRoutes';
import { listUnclaimedBalances } from './unclaimedQueries';

export function createBackOfficeRouter(dependencies: Dependencies): Router {
  const { database } = dependencies;
  const router = Router();
  router.use('/back-office', parseForm, requireCsrfToken);
  router.use(createSignInRouter(dependencies));

  // Every route below needs a signed-in reviewer.
  router.use('/back-office', createReviewerGuard(dependencies));
  router.use(createMerchantRouter(dependencies));
  router.use(createRecoveryRouter(dependencies));

  router.get('/back-office', async (_request, response) => {
    await renderReviewerPage(dependencies, response, 'applications', {
      applications: await listPendingApplications(database, MAX_ROW_COUNT),
      unclaimedBalances: await listUnclaimedBalances(database),
    });
  });

  router.get('/back-office/unclaimed-balances', async (_request, response) => {
    await renderReviewerPage(dependencies, response, 'unclaimedBalances', {
      unclaimedBalances: await listUnclaimedBalances(database),
    });
  });

  router.get('/back-office/audit-log', async (request, response) => {
    const pageQuery = parseInput(pageQuerySchema, request.query);
    await renderReviewerPage(dependencies, response, 'auditLog', {
      page: await listAuditEntries(database, pageQuery),
      isFirstPage: pageQuery.cursor === undefined,
    });
  });

  return router;
}
