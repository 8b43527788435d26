import { z } from 'zod';
import { signInRequestSchema } from '../auth/schemas';

const deletionBlockerSchema = z
  .object({
    type: z
      .enum(['balance', 'pending_movement', 'unsettled_sale', 'open_charge'])
      .meta({ id: 'DeletionBlockerType' }),
    count: z.int(),
    amountCents: z.int(),
  })
  .meta({ id: 'DeletionBlocker' });
export type DeletionBlocker = z.infer<typeof deletionBlockerSchema>;

export const deletionBlockerListSchema = z
  .object({ items: z.array(deletionBlockerSchema) })
  .meta({ id: 'DeletionBlockerList' });

export const applicationDeletionRequestSchema = z
  .object({ password: signInRequestSchema.shape.password })
  .meta({ id: 'ApplicationDeletionRequest' });
