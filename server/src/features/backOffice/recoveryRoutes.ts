import { Router, type Response } from 'express';
import type { Dependencies } from '../../dependencies';
import { requireFound } from '../../http/ApiError';
import { parseInput } from '../../http/validation';
import { hasErrorCode } from '../../web/forms';
import { listDocuments } from '../documents/queries';
import { getMerchant } from '../merchants/queries';
import { saveRecoveryDecision } from './decisionService';
import { findMatchedRecovery, listPendingRecoveries } from './recoveryQueries';
import { MAX_ROW_COUNT, renderReviewerPage } from './renderReviewerPage';
import { parsePathId, recoveryDecisionFormSchema } from './schemas';
import { getReviewer } from './session';

async function renderRecoveryPage(
  dependencies: Dependencies,
  response: Response,
  { recoveryId, isRefused }: { recoveryId: string; isRefused?: boolean },
): Promise<void> {
  const { database, clock } = dependencies;
  const recovery = requireFound(await findMatchedRecovery(database, recoveryId), 'the recovery');
  const isExpired = recovery.status === 'pending' && recovery.expiresAt <= clock.now();
  await renderReviewerPage(dependencies, response, 'recovery', {
    recovery,
    status: isExpired ? 'expired' : recovery.status,
    merchant: await getMerchant(database, recovery.merchantId),
    documents: await listDocuments(database, recovery.merchantId),
    isRefused,
  });
}

export function createRecoveryRouter(dependencies: Dependencies): Router {
  const { database, documentStore, clock } = dependencies;
  const router = Router();

  router.get('/back-office/recoveries', async (_request, response) => {
    const recoveries = await listPendingRecoveries(database, clock.now(), MAX_ROW_COUNT);
    await renderReviewerPage(dependencies, response, 'recoveries', { recoveries });
  });

  router.get('/back-office/recoveries/:recoveryId', async (request, response) => {
    const recoveryId = parsePathId(request.params.recoveryId);
    await renderRecoveryPage(dependencies, response, { recoveryId });
  });

  router.post('/back-office/recoveries/:recoveryId', async (request, response) => {
    const recoveryId = parsePathId(request.params.recoveryId);
    const { decision } = parseInput(recoveryDecisionFormSchema, request.body);
    const reviewerId = getReviewer(response).id;
    try {
      await saveRecoveryDecision(dependencies, { reviewerId, recoveryId }, decision);
      response.redirect(303, `/back-office/recoveries?saved=${decision}`);
    } catch (error) {
      if (!hasErrorCode(error, 'recovery_not_pending')) {
        throw error;
      }
      await renderRecoveryPage(dependencies, response.status(409), { recoveryId, isRefused: true });
    }
  });

  router.get('/back-office/recoveries/:recoveryId/selfie', async (request, response) => {
    const recovery = await findMatchedRecovery(database, parsePathId(request.params.recoveryId));
    const photo = await documentStore.readFile(requireFound(recovery, 'the recovery').storagePath);
    response.type('jpeg').send(photo);
  });

  return router;
}
