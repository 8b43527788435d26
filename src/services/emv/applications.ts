/* eslint-disable no-bitwise -- The priority indicator is a bit field. */
import type { CardFunding } from '../../../domain/saleMethods';
import { formatHex } from './bytes';
import { EmvError } from './EmvError';
import { TAGS } from './tags';
import { flattenTlv, parseTlv, parseTlvValues, type TlvObject } from './tlv';

/** The first matching prefix applies: Brazil's Debit Mastercard extends the AID of credit. */
const SUPPORTED_APPLICATIONS: { name: string; idPrefix: string; funding: CardFunding }[] = [
  { name: 'Visa', idPrefix: 'A0000000031010', funding: 'credit' },
  { name: 'Visa Electron', idPrefix: 'A0000000032010', funding: 'debit' },
  { name: 'Debit Mastercard', idPrefix: 'A0000000041010D07612', funding: 'debit' },
  { name: 'Mastercard', idPrefix: 'A0000000041010', funding: 'credit' },
  { name: 'Maestro', idPrefix: 'A0000000043060', funding: 'debit' },
  { name: 'Elo', idPrefix: 'A0000004941010', funding: 'credit' },
  { name: 'Elo', idPrefix: 'A0000004942010', funding: 'debit' },
];
const PRIORITY_MASK = 0x0f;
/** 1 is the highest priority. An indicator that is absent or 0 counts as the lowest. */
const LOWEST_PRIORITY = 15;

interface Application {
  id: Uint8Array;
  priority: number;
  /** Undefined for an unsupported application. */
  funding: CardFunding | undefined;
}

function parseDirectoryEntry(entry: TlvObject): Application {
  const values = parseTlvValues(entry.value);
  const id = values.get(TAGS.applicationId) ?? new Uint8Array();
  const priorityIndicator = values.get(TAGS.applicationPriority)?.[0] ?? 0;
  const match = SUPPORTED_APPLICATIONS.find(({ idPrefix }) => formatHex(id).startsWith(idPrefix));
  return {
    id,
    priority: priorityIndicator & PRIORITY_MASK || LOWEST_PRIORITY,
    funding: match?.funding,
  };
}

/** Returns the AIDs in the PPSE response `directory` that have `funding`, by priority. */
export function listCandidateIds(directory: Uint8Array, funding: CardFunding): Uint8Array[] {
  const applications = flattenTlv(parseTlv(directory))
    .filter(({ tag }) => tag === TAGS.directoryEntry)
    .map(parseDirectoryEntry);
  if (applications.every(application => application.funding === undefined)) {
    throw new EmvError('unsupported_card', 'the PPSE lists no supported application');
  }
  const candidates = applications.filter(application => application.funding === funding);
  if (candidates.length === 0) {
    throw new EmvError(`${funding}_unavailable`, `the PPSE lists no ${funding} application`);
  }
  return candidates.sort((first, second) => first.priority - second.priority).map(({ id }) => id);
}
