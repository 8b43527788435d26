import { z } from 'zod';
import type { Dependencies } from '../../src/dependencies';
import { listMerchantIdsWithDueSales } from '../../src/features/settlements/queries';
import { settleDueSales } from '../../src/features/settlements/service';
import { createSampleMerchant, sampleMerchantOptionsSchema } from '../seed/sampleMerchant';
import type { Simulator } from './Simulator';

const LATEST_DUE_DATE = '2999-12-31';

/** Controls that act on Tilim itself, where a developer would otherwise wait a day or register. */
export function addMerchantControls(simulator: Simulator, dependencies: Dependencies): void {
  simulator.addControl('/merchants', sampleMerchantOptionsSchema, options =>
    createSampleMerchant(dependencies, options),
  );
  simulator.addControl('/settle', z.object({ merchantId: z.uuid().optional() }), async body => {
    const merchantIds = body.merchantId
      ? [body.merchantId]
      : await listMerchantIdsWithDueSales(dependencies.database, LATEST_DUE_DATE);
    for (const merchantId of merchantIds) {
      await settleDueSales(dependencies, merchantId, LATEST_DUE_DATE);
    }
  });
  simulator.addSection(() => ({
    title: 'Settlement',
    description:
      'Sales settle at 06:00 on the next business day. This settles all of them at once.',
    forms: [{ label: 'Settle now', path: '/settle' }],
  }));
}
