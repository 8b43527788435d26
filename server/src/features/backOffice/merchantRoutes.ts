import { formatCep } from '@brazilian-utils/brazilian-utils';
import { Router, type Response } from 'express';
import type { Dependencies } from '../../dependencies';
import { requireFound } from '../../http/ApiError';
import { parseInput } from '../../http/validation';
import { formatPhone, formatStreetAddress } from '../../web/identityFormatting';
import { listDocuments } from '../documents/queries';
import type { MerchantRow } from '../merchants/queries';
import { addressSchema } from '../merchants/schemas';
import { listAuditEntries } from './auditQueries';
import {
  getSubjectVersion,
  listAvailableDecisions,
  loadReviewSubject,
  saveMerchantDecision,
  type DecisionOutcome,
} from './decisionService';
import { findMerchant, searchMerchants } from './merchantQueries';
import { MAX_ROW_COUNT, renderReviewerPage } from './renderReviewerPage';
import {
  MAX_REASON_LENGTH,
  MAX_SEARCH_LENGTH,
  merchantDecisionFormSchema,
  parsePathId,
  searchQuerySchema,
  type MerchantDecisionForm,
} from './schemas';
import { getReviewer } from './session';
import { listUnclaimedBalances } from './unclaimedQueries';

async function requireMerchant({ database }: Dependencies, pathId: string): Promise<MerchantRow> {
  return requireFound(await findMerchant(database, parsePathId(pathId)), 'the merchant');
}

async function renderMerchantPage(
  dependencies: Dependencies,
  response: Response,
  merchantId: string,
  refusedForm?: MerchantDecisionForm & { outcome: DecisionOutcome },
): Promise<void> {
  const { database } = dependencies;
  const merchant = await requireMerchant(dependencies, merchantId);
  const subject = await loadReviewSubject(database, merchant);
  const address = addressSchema.parse(merchant.address);
  await renderReviewerPage(dependencies, response, 'merchant', {
    merchant,
    documents: subject.documents,
    unclaimedCents: subject.account.unclaimedCents,
    phone: formatPhone(merchant.phone),
    address: formatStreetAddress(address),
    postalCode: formatCep(address.postalCode),
    version: getSubjectVersion(subject),
    decisions: listAvailableDecisions(subject),
    history: await listAuditEntries(database, { merchantId, limit: MAX_ROW_COUNT }),
    maxReasonLength: MAX_REASON_LENGTH,
    refusedForm,
  });
}

export function createMerchantRouter(dependencies: Dependencies): Router {
  const { database, documentStore } = dependencies;
  const router = Router();

  router.get('/back-office/merchants', async (request, response) => {
    const { search } = parseInput(searchQuerySchema, request.query);
    const merchants = await searchMerchants(database, search, MAX_ROW_COUNT + 1);
    await renderReviewerPage(dependencies, response, 'merchants', {
      search,
      maxSearchLength: MAX_SEARCH_LENGTH,
      merchants: merchants.slice(0, MAX_ROW_COUNT),
      hasMore: merchants.length > MAX_ROW_COUNT,
      unclaimedBalances: await listUnclaimedBalances(database),
    });
  });

  router.get('/back-office/merchants/:merchantId', (request, response) =>
    renderMerchantPage(dependencies, response, request.params.merchantId),
  );

  router.post('/back-office/merchants/:merchantId', async (request, response) => {
    const { id: merchantId, status } = await requireMerchant(
      dependencies,
      request.params.merchantId,
    );
    const form = parseInput(merchantDecisionFormSchema, request.body);
    const reviewerId = getReviewer(response).id;
    const outcome = await saveMerchantDecision(dependencies, { reviewerId, merchantId }, form);
    if (outcome !== 'saved') {
      response.status(outcome === 'staleVersion' ? 409 : 422);
      await renderMerchantPage(dependencies, response, merchantId, { ...form, outcome });
      return;
    }
    const nextPath = status === 'pending_review' ? '/back-office' : request.path;
    response.redirect(303, `${nextPath}?saved=${form.decision}`);
  });

  router.get('/back-office/merchants/:merchantId/photos/:documentId', async (request, response) => {
    const documents = await listDocuments(database, parsePathId(request.params.merchantId));
    const document = documents.find(({ id }) => id === request.params.documentId);
    const { storagePath } = requireFound(document, 'the photo');
    const photo = await documentStore.readFile(storagePath);
    response.type('jpeg').send(photo);
  });

  return router;
}
