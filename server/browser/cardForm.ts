// Adds masks, the card's brand and inline errors to a form that also works without them.
import cardValidator from 'card-validator';
import { getCardBrand } from '../../domain/cards';
import {
  CARD_FIELD_NAMES,
  findCardFormErrors,
  type CardFieldName,
  type CardFormErrors,
} from '../src/features/checkout/cardFormErrors';
import { maskCardExpiry, maskCardNumber, maskCvv, removeNonDigits } from './cardMasks';
import { getElement } from './dom';

type Mask = (text: string) => string;

const MASKS: Partial<Record<CardFieldName, Mask>> = {
  number: maskCardNumber,
  expiry: maskCardExpiry,
  cvv: maskCvv,
};

const form = getElement<HTMLFormElement>('#card-form');
const submitButton = getElement<HTMLButtonElement>('#card-form button');
const errorMessages: Record<string, string> = JSON.parse(String(form.dataset.errorMessages));

function getInput(name: CardFieldName): HTMLInputElement {
  return getElement(`#${name}`);
}

function validateForm(): CardFormErrors {
  const card = {
    number: getInput('number').value,
    expiry: getInput('expiry').value,
    cvv: getInput('cvv').value,
    holderName: getInput('holderName').value,
  };
  return findCardFormErrors(card, String(form.dataset.businessDate));
}

function setFieldError(name: CardFieldName, errorCode: string | undefined): void {
  const input = getInput(name);
  input.setAttribute('aria-invalid', String(errorCode !== undefined));
  input.closest('.field')?.classList.toggle('field-invalid', errorCode !== undefined);
  getElement(`#${name}-error`).textContent = (errorCode && errorMessages[errorCode]) ?? '';
}

/** Keeps the same number of digits after the caret, so that an edit in the middle stays there. */
function applyMask(input: HTMLInputElement, mask: Mask): void {
  const digitCountAfterCaret = removeNonDigits(input.value.slice(input.selectionEnd ?? 0)).length;
  input.value = mask(input.value);
  if (input === document.activeElement) {
    const caretIndex = input.value.search(new RegExp(`(\\D*\\d){0,${digitCountAfterCaret}}$`));
    input.setSelectionRange(caretIndex, caretIndex);
  }
}

function showCardBrand(): void {
  const { card } = cardValidator.number(removeNonDigits(getInput('number').value));
  const brand = getCardBrand(card?.type);
  const brandMark = getElement('.detected-brand');
  brandMark.toggleAttribute('hidden', !brand);
  if (card && brand) {
    brandMark.setAttribute('aria-label', card.niceType);
    getElement('.detected-brand use').setAttribute('href', `/assets/cardBrands.svg#${brand}`);
  }
}

function enhanceField(name: CardFieldName): void {
  const input = getInput(name);
  const mask = MASKS[name];
  input.addEventListener('input', event => {
    // Masking after a deletion would put a deleted separator back.
    const isDeletion = event instanceof InputEvent && event.inputType.startsWith('delete');
    if (mask && !isDeletion) {
      applyMask(input, mask);
    }
    setFieldError(name, undefined);
  });
  input.addEventListener('blur', () => {
    if (input.value !== '') {
      setFieldError(name, validateForm()[name]);
    }
  });
}

function handleSubmit(event: SubmitEvent): void {
  const errors = validateForm();
  CARD_FIELD_NAMES.forEach(name => setFieldError(name, errors[name]));
  const firstInvalidName = CARD_FIELD_NAMES.find(name => errors[name]);
  if (firstInvalidName) {
    event.preventDefault();
    getInput(firstInvalidName).focus();
    return;
  }
  submitButton.disabled = true;
}

CARD_FIELD_NAMES.forEach(enhanceField);
getInput('number').addEventListener('input', showCardBrand);
form.noValidate = true;
form.addEventListener('submit', handleSubmit);
// The back button can restore the page with its button still disabled.
addEventListener('pageshow', () => {
  submitButton.disabled = false;
});
