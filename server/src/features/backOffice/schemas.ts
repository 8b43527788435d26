import { z } from 'zod';
import { MAX_PASSWORD_LENGTH } from '../../../../domain/password';
import { requireFound } from '../../http/ApiError';
import { createTextSchema } from '../../http/validation';
import { emailSchema } from '../auth/schemas';

export const MAX_REASON_LENGTH = 300;
export const MAX_SEARCH_LENGTH = 254;
const MIN_REVIEWER_PASSWORD_LENGTH = 12;

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().max(MAX_PASSWORD_LENGTH),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const newReviewerSchema = credentialsSchema.extend({
  password: credentialsSchema.shape.password.min(MIN_REVIEWER_PASSWORD_LENGTH),
});

export const signInFormSchema = z.object({ email: z.string(), password: z.string() });

/** Each value is also the audit action and, but for the last, the type of a notification. */
const merchantDecisionSchema = z.enum([
  'application_approved',
  'application_rejected',
  'account_blocked',
  'account_unblocked',
  'balance_returned',
]);
export type MerchantDecision = z.infer<typeof merchantDecisionSchema>;

const recoveryDecisionSchema = z.enum(['recovery_approved', 'recovery_rejected']);
export type RecoveryDecision = z.infer<typeof recoveryDecisionSchema>;

export const reasonSchema = createTextSchema(MAX_REASON_LENGTH).min(1);

export const merchantDecisionFormSchema = z.object({
  decision: merchantDecisionSchema,
  version: z.string(),
  reason: z.string().default(''),
});
export type MerchantDecisionForm = z.infer<typeof merchantDecisionFormSchema>;

export const recoveryDecisionFormSchema = z.object({ decision: recoveryDecisionSchema });

/** The `saved` query parameter, with which a redirect confirms a decision. */
export const savedDecisionSchema = merchantDecisionSchema.or(recoveryDecisionSchema);

export const searchQuerySchema = z.object({
  search: createTextSchema(MAX_SEARCH_LENGTH).default(''),
});

export function parsePathId(text: string): string {
  return requireFound(z.uuid().safeParse(text).data, 'the resource');
}
