import type { Response } from 'express';
import type { Dependencies } from '../../dependencies';
import { renderPage } from '../../web/renderPage';
import { countPendingApplications } from './merchantQueries';
import { countPendingRecoveries } from './recoveryQueries';
import { savedDecisionSchema } from './schemas';
import { getReviewer, issueCsrfToken } from './session';
import { BACK_OFFICE_TEXTS } from './texts';

/** The most rows that a queue or a search shows. */
export const MAX_ROW_COUNT = 50;

/** Sends a template of `views/backOffice/` with the data of the navigation bar. */
export async function renderReviewerPage(
  { database, clock }: Dependencies,
  response: Response,
  template: string,
  data: object,
): Promise<void> {
  renderPage(response, `backOffice/${template}`, BACK_OFFICE_TEXTS, {
    ...data,
    reviewer: getReviewer(response),
    csrfToken: issueCsrfToken(response),
    savedDecision: savedDecisionSchema.safeParse(response.req.query.saved).data,
    pendingCounts: {
      applications: await countPendingApplications(database),
      recoveries: await countPendingRecoveries(database, clock.now()),
    },
  });
}
