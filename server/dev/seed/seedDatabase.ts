import testLogins from '../../../dev/testLogins.json' with { type: 'json' };
import { addDays, getBusinessDate } from '../../../domain/isoDate';
import { getStartOfDay } from '../../src/clock';
import type { Dependencies } from '../../src/dependencies';
import { findReviewerByEmail } from '../../src/features/backOffice/reviewerQueries';
import { saveReviewer } from '../../src/features/backOffice/reviewerService';
import {
  getLastSequenceNumber,
  markNotificationsRead,
} from '../../src/features/notifications/queries';
import { listFeeRates } from '../../src/features/settings/queries';
import { pairSampleCardMachine } from './charges';
import { listExpenseEvents } from './expenses';
import { listSaleEvents } from './sales';
import { createSampleMerchant } from './sampleMerchant';
import { runWithSeedMarker } from './seedMarker';
import { replayEvents } from './timeline';

const HISTORY_DAY_COUNT = 110;
const UNREAD_NOTIFICATION_COUNT = 3;

async function markOlderNotificationsRead(
  { database, clock }: Dependencies,
  accountId: string,
): Promise<void> {
  const lastSequenceNumber =
    (await getLastSequenceNumber(database, accountId)) - UNREAD_NOTIFICATION_COUNT;
  const range = { firstSequenceNumber: 1, lastSequenceNumber };
  await markNotificationsRead(database, accountId, range, clock.now());
}

async function seedActiveMerchant(dependencies: Dependencies): Promise<void> {
  const firstDate = addDays(getBusinessDate(dependencies.clock.now()), 1 - HISTORY_DAY_COUNT);
  const merchant = await createSampleMerchant(
    { ...dependencies, clock: { now: () => getStartOfDay(firstDate) } },
    {
      ...testLogins.activeMerchant,
      legalName: "Marina D'Ávila Confecções Ltda.",
      phone: '+5548991230001',
      balanceCents: 500_000,
    },
  );
  await pairSampleCardMachine(dependencies, merchant.id);
  const feeRates = await listFeeRates(dependencies.database);
  const dates = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => addDays(firstDate, index));
  const events = dates.flatMap(date => [
    ...listSaleEvents(merchant.id, feeRates, date),
    ...listExpenseEvents(merchant.id, date),
  ]);
  await replayEvents(dependencies, events);
  await markOlderNotificationsRead(dependencies, merchant.accountId);
}

async function seedReviewer({ database }: Dependencies): Promise<void> {
  if (!(await findReviewerByEmail(database, testLogins.reviewer.email))) {
    await saveReviewer(database, testLogins.reviewer);
  }
}

async function seedMerchants(dependencies: Dependencies): Promise<void> {
  await createSampleMerchant(dependencies, {
    ...testLogins.emptyMerchant,
    legalName: 'João Pedro Siqueira',
    tradeName: 'Café da Esquina',
    phone: '+5548991230002',
  });
  await createSampleMerchant(dependencies, {
    ...testLogins.pendingMerchant,
    legalName: 'Beatriz Ramos Leal',
    tradeName: 'Flores da Bia',
    status: 'pending_review',
    pin: null,
  });
  await createSampleMerchant(dependencies, {
    ...testLogins.rejectedMerchant,
    legalName: 'Rafael Couto Pires',
    tradeName: 'Oficina do Rafa',
    status: 'rejected',
    rejectReason: 'A foto do documento ficou desfocada. Envie outra, com boa iluminação.',
    pin: null,
  });
  await seedActiveMerchant(dependencies);
}

/** Creates the test logins. A database that already has a merchant gets no more merchants. */
export async function seedDatabase(dependencies: Dependencies): Promise<void> {
  await seedReviewer(dependencies);
  if (
    await dependencies.database.selectFrom('merchants').select('id').limit(1).executeTakeFirst()
  ) {
    return;
  }
  await runWithSeedMarker(dependencies.pool, () => seedMerchants(dependencies));
}
