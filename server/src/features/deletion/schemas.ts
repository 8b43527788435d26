import { z } from 'zod';
import { signInRequestSchema } from '../auth/schemas';

const deletionObstacleSchema = z
  .object({
    type: z
      .enum(['balance', 'pending_movement', 'unsettled_sale', 'open_charge'])
      .meta({ id: 'DeletionObstacleType' }),
    count: z.int(),
    amountCents: z.int(),
  })
  .meta({ id: 'DeletionObstacle' });
export type DeletionObstacle = z.infer<typeof deletionObstacleSchema>;

export const deletionObstacleListSchema = z
  .object({ items: z.array(deletionObstacleSchema) })
  .meta({ id: 'DeletionObstacleList' });

export const applicationDeletionRequestSchema = z
  .object({ password: signInRequestSchema.shape.password })
  .meta({ id: 'ApplicationDeletionRequest' });
