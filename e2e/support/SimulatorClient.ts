import type { QueuedFault } from '../../server/dev/processor-simulator/faults';
import type { SampleMerchant, SampleMerchantOptions } from '../../server/dev/seed/sampleMerchant';
import type { ApiClient } from './ApiClient';
import { SIMULATOR_URL } from './environment';

/** Tests share one simulator, so a control must name the merchant or the payment that it affects. */
export class SimulatorClient {
  constructor(private readonly client: ApiClient) {}

  createMerchant(options: SampleMerchantOptions = {}): Promise<SampleMerchant> {
    return this.runControl('/merchants', options);
  }

  settleSales(merchantId: string): Promise<void> {
    return this.runControl('/settle', { merchantId });
  }

  /** Changes the outcome of the merchant's next processor call, or its next call to `path`. */
  queueFault(merchantId: string, fault: QueuedFault['fault'], path?: string): Promise<void> {
    return this.runControl('/faults', { merchantId, fault, path });
  }

  runControl<Body>(path: string, data: object): Promise<Body> {
    return this.client.post(`${SIMULATOR_URL}/control${path}`, data);
  }
}
