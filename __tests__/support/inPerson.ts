import type { CardMachine } from '../../src/services/api/schema.generated';
import { apiMock } from './apiMock';
import { buildFeeRate, buildPricing } from './charge';

export function buildInPersonPricing(rateBasisPoints = 1_000) {
  const { rates, settings } = buildPricing();
  const creditRates = (['tap', 'machine'] as const).map(method =>
    buildFeeRate({ method, rateBasisPoints }),
  );
  return { rates: [...creditRates, ...rates], settings };
}

export function mockCardMachines(...names: string[]): CardMachine[] {
  const items = names.map((name, index) => ({
    id: `machine-${index + 1}`,
    name,
    model: 'Smart POS',
    serialNumber: `SP0000000${index + 1}`,
    createdAt: '2027-01-08T12:00:00.000Z',
  }));
  apiMock.onGet('/card-machines').reply(200, { items });
  return items;
}
