import type { Page } from '@playwright/test';
import type { PixKeyList } from '../../src/services/api/schema.generated';
import type { ApiClient } from '../support/ApiClient';
import type { SimulatorClient } from '../support/SimulatorClient';

/** Goes from Home to the Pix screen, and presses its action named `label`. */
export async function openPixAction(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: 'Pix', exact: true }).click();
  await page.getByRole('button', { name: label, exact: true }).click();
}

export async function createExternalPixCode(
  simulator: SimulatorClient,
  kind: 'fixed' | 'open' | 'dynamic' | 'expired',
): Promise<string> {
  return (await simulator.runControl<{ pixCode: string }>('/pix-codes', { kind })).pixCode;
}

export async function getConfirmationCode(
  simulator: SimulatorClient,
  pixKey: string,
): Promise<string> {
  return (await simulator.runControl<{ code: string }>('/confirmation-code', { pixKey })).code;
}

export async function deleteAllPixKeys(api: ApiClient): Promise<void> {
  const { items } = await api.get<PixKeyList>('/pix/keys');
  await Promise.all(items.map(({ id }) => api.sendRequest('DELETE', `/pix/keys/${id}`)));
}
