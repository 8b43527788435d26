import { randomUUID } from 'node:crypto';
import { generateCpf } from '@brazilian-utils/brazilian-utils';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { DOCUMENT_KINDS } from '../../domain/identity';
import type { DocumentKind } from '../../src/services/api/schema.generated';
import { fillFields, pressButton } from './controls';

export interface Applicant {
  taxId: string;
  email: string;
  password: string;
}

export function buildApplicant(): Applicant {
  return {
    taxId: generateCpf(),
    email: `marina.${randomUUID().slice(0, 8)}@example.com`,
    password: 'correct horse',
  };
}

export async function openRegistration(page: Page, t: TFunction): Promise<void> {
  await page.goto('/');
  await pressButton(page, t('welcome.register'));
}

export function fillIdentity(page: Page, t: TFunction, taxId: string): Promise<void> {
  return fillFields(page, {
    [t('register.identity.CPF.legalName')]: "Marina D'Ávila",
    [t('register.identity.CPF.date')]: '03031991',
    CPF: taxId,
  });
}

export function fillContact(page: Page, t: TFunction, applicant: Applicant): Promise<void> {
  return fillFields(page, {
    [t('register.contact.phone')]: '48991230009',
    [t('signIn.email')]: applicant.email,
    [t('signIn.password')]: applicant.password,
  });
}

export function fillAddress(page: Page, t: TFunction): Promise<void> {
  return fillFields(page, {
    [t('register.address.postalCode')]: '88062000',
    [t('register.address.street')]: 'Rua das Rendeiras',
    [t('register.address.number')]: '120',
    [t('register.address.district')]: 'Lagoa da Conceição',
    [t('register.address.city')]: 'Florianópolis',
    [t('register.address.state')]: 'sc',
  });
}

/** Goes from a fresh install through the three steps that create the draft. */
export async function submitDetails(page: Page, t: TFunction, applicant: Applicant): Promise<void> {
  await openRegistration(page, t);
  await fillIdentity(page, t, applicant.taxId);
  await pressButton(page, t('common.continue'));
  await fillContact(page, t, applicant);
  await pressButton(page, t('common.continue'));
  await fillAddress(page, t);
  await pressButton(page, t('common.continue'));
}

function getDocumentRow(page: Page, t: TFunction, kind: DocumentKind): Locator {
  return page.getByRole('button', { name: t(`camera.subjects.${kind}.title`) });
}

export async function openCamera(page: Page, t: TFunction, kind: DocumentKind): Promise<void> {
  await getDocumentRow(page, t, kind).click();
}

export async function takePhoto(page: Page, t: TFunction): Promise<void> {
  await pressButton(page, t('camera.takePhoto'));
  await pressButton(page, t('camera.usePhoto'));
}

export async function takeDocumentPhotos(
  page: Page,
  t: TFunction,
  kinds: readonly DocumentKind[] = DOCUMENT_KINDS,
): Promise<void> {
  for (const kind of kinds) {
    await openCamera(page, t, kind);
    await takePhoto(page, t);
    // The row is a button again when its upload ends, which moves the rows under it.
    await getDocumentRow(page, t, kind).waitFor();
  }
}
