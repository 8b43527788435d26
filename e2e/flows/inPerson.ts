import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { FakeCardName } from '../../dev/fakes/cards';
import type { CardMachine } from '../../src/services/api/schema.generated';
import type { ApiClient } from '../support/ApiClient';
import type { SimulatorClient } from '../support/SimulatorClient';
import { enterChargeAmount, getChargeButton, listSales } from './charge';
import { pressButton, waitForHeading } from './controls';

/** Returns a function that resolves to the number of taps since this call, digit keys aside. */
export async function startTapCounter(page: Page): Promise<() => Promise<number>> {
  const labels = await page.evaluateHandle(() => {
    const tappedLabels: string[] = [];
    document.addEventListener(
      'pointerdown',
      ({ target }) => tappedLabels.push((target as Element).textContent),
      true,
    );
    return tappedLabels;
  });
  return async () => (await labels.jsonValue()).filter(label => !/^\d+$/.test(label)).length;
}

/** Goes from Home to the hold-card screen, on a phone that has not used NFC yet. */
export async function openCardReader(page: Page, t: TFunction, amountCents: number): Promise<void> {
  await enterChargeAmount(page, t, 'tap', amountCents);
  await getChargeButton(page, t).click();
  await pressButton(page, t('tap.allowNfc'));
  await waitForHeading(page, t('tap.prompts.waiting.title'));
}

export async function presentCard(page: Page, name: FakeCardName): Promise<void> {
  await page.getByTestId('card-picker').getByRole('button', { name, exact: true }).click();
}

export async function createPairingCode(simulator: SimulatorClient): Promise<string> {
  return (await simulator.runControl<{ pairingCode: string }>('/machines', {})).pairingCode;
}

export async function pairMachine(
  api: ApiClient,
  simulator: SimulatorClient,
  name: string,
): Promise<CardMachine> {
  return api.post('/card-machines', { name, pairingCode: await createPairingCode(simulator) });
}

/** Waits until a charge is on the machine, and resolves to the ID of its sale. */
export async function waitForMachineSale(
  page: Page,
  t: TFunction,
  api: ApiClient,
): Promise<string> {
  await waitForHeading(page, t('cardMachine.waiting.title'));
  const [sale] = await listSales(api);
  return sale!.id;
}

/** Goes from Home to the payment methods settings, through Charge. */
export async function openPaymentSettings(page: Page, t: TFunction): Promise<void> {
  await pressButton(page, t('home.actions.charge'));
  await pressButton(page, t('charge.method.settings'));
  await waitForHeading(page, t('paymentSettings.sections.methods'));
}
