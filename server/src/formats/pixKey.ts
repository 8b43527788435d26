import { getPixKeyInfo } from '@brazilian-utils/brazilian-utils';
import { normalizePastedText, removeSeparators } from '../../../domain/pastedText';
import { parsePhone } from './phone';
import { parseTaxId } from './taxId';

export type PixKeyType = 'cpf' | 'cnpj' | 'phone' | 'email' | 'random';

/** `value` is in the form that the Central Bank's key directory (DICT) stores. */
export interface PixKey {
  type: PixKeyType;
  value: string;
}

type PixKeyResult = { valid: true; candidates: PixKey[] } | { valid: false };

/** Matches `529.982.247-25` and `529982247-25`. */
const CPF_GROUPING = /^(\d{3}\D\d{3}|\d{9})\D/;
/** Matches `21 998765432` and `2199876-5432`. */
const PHONE_GROUPING = /^\d{2}\D|\D\d{4}$/;
const UUID_GROUPS = /^([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})$/;
/** Matches `Minha chave Pix é `, `Chave (e-mail): ` and `CPF - `, which start a copied message. */
const KEY_LABEL =
  /^(\(?(minha|meu|é|chave|pix|cpf\/cnpj|cpf|cnpj|e-?mail|mailto|celular|cel|telefone|tel|whatsapp|aleat[oó]ria)\)?( -|[ :])+)+/i;
/** A chat app's `*bold*` and `_italic_`. An unpaired mark can be part of an e-mail address. */
const CHAT_FORMATTING = /(?<!\S)([*_])(\S.*?)\1(?=[.!]?( |$))/g;
const QUOTES_AND_EMOJI = /["“”<>]|\p{Extended_Pictographic}|\p{Emoji_Modifier}|\ufe0f/gu;

/**
 * Returns every key that `text` can mean. Eleven bare digits can be both a CPF and a mobile number.
 * Grouped or labeled digits mean only one, so a mistyped CPF is never read as someone's phone.
 */
export function parsePixKey(text: string): PixKeyResult {
  const normalizedText = removeChatDecoration(text);
  const label = KEY_LABEL.exec(normalizedText)?.[0] ?? '';
  const keyText = normalizedText.slice(label.length).replace(/ ?[.!]$/, '');
  const candidates = [parseTaxIdKey, parsePhoneKey, parseEmailKey, parseRandomKey]
    .map(parseKey => parseKey(keyText))
    .filter(key => key !== null)
    .filter(key => matchesLabel(key, label));
  return candidates.length > 0 ? { valid: true, candidates } : { valid: false };
}

function removeChatDecoration(text: string): string {
  const plainText = normalizePastedText(text.normalize().replace(QUOTES_AND_EMOJI, ' '));
  return plainText.replace(CHAT_FORMATTING, '$2');
}

function matchesLabel({ type }: PixKey, label: string): boolean {
  if (type === 'phone') {
    return !/cpf|cnpj/i.test(label);
  }
  return type !== 'cpf' || !/cel|tel|whatsapp/i.test(label);
}

function parseTaxIdKey(text: string): PixKey | null {
  const taxId = parseTaxId(text);
  if (!taxId.valid) {
    return null;
  }
  if (taxId.taxType === 'CNPJ') {
    return { type: 'cnpj', value: taxId.normalized };
  }
  return PHONE_GROUPING.test(text) ? null : { type: 'cpf', value: taxId.normalized };
}

function parsePhoneKey(text: string): PixKey | null {
  const phone = parsePhone(text);
  return phone && !CPF_GROUPING.test(text) ? { type: 'phone', value: phone } : null;
}

function parseEmailKey(text: string): PixKey | null {
  const key = getPixKeyInfo(text);
  return key?.type === 'email' ? { type: 'email', value: key.value } : null;
}

function parseRandomKey(text: string): PixKey | null {
  const match = UUID_GROUPS.exec(removeSeparators(text).toLowerCase());
  return match && { type: 'random', value: match.slice(1).join('-') };
}
