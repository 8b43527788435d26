import { z } from 'zod';
import { defineMerchantRoute } from '../auth/merchantRoute';
import { cancelKey } from './service';

const keyCancellationSchema = z
  .object({ canceled: z.boolean(), saleId: z.uuid().nullable(), movementId: z.uuid().nullable() })
  .meta({ id: 'KeyCancellation' });

export const idempotencyRoutes = [
  defineMerchantRoute({
    operationId: 'cancelIdempotencyKey',
    summary: 'Consume a key whose request has not arrived, or get the result of one that has',
    method: 'post',
    path: '/idempotency-keys/{idempotencyKey}/cancel',
    params: z.object({ idempotencyKey: z.uuid() }),
    response: keyCancellationSchema,
    handleRequest: ({ dependencies, merchant, params }) =>
      cancelKey(dependencies, merchant.id, params.idempotencyKey),
  }),
];
