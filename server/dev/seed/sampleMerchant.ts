import { randomInt, randomUUID } from 'node:crypto';
import { generateCpf } from '@brazilian-utils/brazilian-utils';
import { z } from 'zod';
import { getTaxType } from '../../../domain/identity';
import { createId } from '../../src/database/ids';
import { executeStatement } from '../../src/database/statements';
import type { Dependencies } from '../../src/dependencies';
import { hashPassword } from '../../src/features/auth/secrets';
import { createSession } from '../../src/features/auth/service';
import { insertMerchant, type MerchantIds } from '../../src/features/merchants/queries';
import { merchantSchema } from '../../src/features/merchants/schemas';
import { createPin } from '../../src/features/pin/service';
import { createEndToEndId } from '../../src/formats/endToEndId';
import { buildMovement } from '../../src/ledger/movement';
import { buildPosting } from '../../src/ledger/postings';
import { addSampleDocuments } from './sampleDocuments';

export const sampleMerchantOptionsSchema = z.object({
  legalName: z.string().default("Marina D'Ávila"),
  tradeName: z.string().nullable().default('Ateliê Maré'),
  taxId: z.string().default(() => generateCpf()),
  email: z.string().default(() => `${randomUUID()}@example.com`),
  phone: z.string().default(() => `+554899${randomInt(1_000_000, 10_000_000)}`),
  password: z.string().default('sample-password'),
  pin: z.string().nullable().default('482913'),
  status: merchantSchema.shape.status.default('active'),
  rejectReason: z.string().nullable().default(null),
  balanceCents: z.int().default(0),
});
export type SampleMerchantOptions = z.input<typeof sampleMerchantOptionsSchema>;
export type SampleMerchant = z.output<typeof sampleMerchantOptionsSchema> &
  MerchantIds & { token: string };

const SAMPLE_ADDRESS = {
  postalCode: '88062000',
  street: 'Rua das Rendeiras',
  number: '120',
  district: 'Lagoa da Conceição',
  city: 'Florianópolis',
  state: 'SC',
};

/** Credits a Pix from another bank. */
export async function depositMoney(
  { database, clock }: Dependencies,
  accountId: string,
  amountCents: number,
): Promise<void> {
  const deposit = buildMovement({
    accountId,
    type: 'pix_in',
    amountCents,
    counterpartyName: 'Paulo Nogueira',
    counterpartyDoc: '***.654.321-**',
    counterpartyBank: 'Itaú Unibanco',
    endToEndId: createEndToEndId('60701190', clock.now()),
    createdAt: clock.now(),
  });
  await executeStatement(database, buildPosting(deposit, 'clearing'));
}

/** Creates a signed-in merchant. An active one has its e-mail as a Pix key. */
export async function createSampleMerchant(
  dependencies: Dependencies,
  options: SampleMerchantOptions,
): Promise<SampleMerchant> {
  const { database, clock } = dependencies;
  const sample = sampleMerchantOptionsSchema.parse(options);
  const { password, pin, balanceCents, ...profile } = sample;
  const createdAt = clock.now();
  const passwordHash = await hashPassword(password);
  const ids = await database.transaction().execute(transaction =>
    insertMerchant(transaction, {
      ...profile,
      taxType: getTaxType(profile.taxId),
      birthOrOpeningDate: '1991-03-14',
      address: SAMPLE_ADDRESS,
      passwordHash,
      submittedAt: profile.status === 'draft' ? null : createdAt,
      createdAt,
    }),
  );
  if (pin) {
    await createPin(dependencies, ids.userId, pin);
  }
  if (profile.status !== 'draft') {
    await addSampleDocuments(dependencies, ids.id);
  }
  if (profile.status === 'active') {
    await database
      .insertInto('pixKeys')
      .values({
        id: createId(),
        accountId: ids.accountId,
        type: 'email',
        value: profile.email,
        confirmedAt: createdAt,
        createdAt,
      })
      .execute();
  }
  if (balanceCents > 0) {
    await depositMoney(dependencies, ids.accountId, balanceCents);
  }
  return { ...sample, ...ids, ...(await createSession(dependencies, ids.userId, 'Moto G84')) };
}
