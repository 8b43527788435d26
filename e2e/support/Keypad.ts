import { expect, type Page } from '@playwright/test';

/** The label of the empty PIN boxes in either language: "0 of 6 …" or "0 de 6 …". */
const EMPTY_PIN_LABEL = /^0 \w+ 6\b/;

export class Keypad {
  constructor(private readonly page: Page) {}

  async enterAmount(amountCents: number): Promise<void> {
    await this.pressDigits(String(amountCents));
  }

  /** Waits for empty PIN boxes, so that no digit reaches the amount keypad under a PIN sheet. */
  async enterPin(pin: string): Promise<void> {
    await expect(this.page.getByRole('img', { name: EMPTY_PIN_LABEL })).toBeVisible();
    await this.pressDigits(pin);
  }

  async pressDigits(digits: string): Promise<void> {
    for (const digit of digits) {
      // Sheets render after screens, so the last match is on the topmost keypad.
      await this.page.getByRole('button', { name: digit, exact: true }).last().click();
    }
  }
}
