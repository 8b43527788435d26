import {
  buildGenerateAcCommand,
  buildGpoCommand,
  buildReadRecordCommand,
  buildSelectCommand,
  sendCommand,
  SUCCESS_STATUS,
  type ApduResponse,
  type Transceive,
} from './apdu';
import { listCandidateIds } from './applications';
import { encodeAuthorizationData } from './authorizationData';
import { EmvError } from './EmvError';
import {
  assertOnlineCryptogram,
  parseAfl,
  parseGenerateAcResponse,
  parseGpoResponse,
} from './responses';
import { TAGS } from './tags';
import { buildTerminalData, fillDol, selectCvm, type EmvTransaction } from './terminalData';
import { parseTlvValues, type ValueByTag } from './tlv';

const PPSE_NAME = Uint8Array.from('2PAY.SYS.DDF01'.split(''), letter => letter.charCodeAt(0));
// Book C-3's status words for GET PROCESSING OPTIONS.
const SELECT_NEXT_STATUS = '6985';
const SEE_PHONE_STATUS = '6986';

function requireData({ data, status }: ApduResponse, commandName: string): Uint8Array {
  if (status !== SUCCESS_STATUS) {
    const code = status === SEE_PHONE_STATUS ? 'wallet_locked' : 'contactless_refused';
    throw new EmvError(code, `${commandName} returned status ${status}`);
  }
  return data;
}

async function readDirectory(transceive: Transceive): Promise<Uint8Array> {
  const { data, status } = await sendCommand(transceive, buildSelectCommand(PPSE_NAME));
  if (status !== SUCCESS_STATUS) {
    throw new EmvError('unsupported_card', `SELECT PPSE returned status ${status}`);
  }
  return data;
}

/** Resolves to the GPO response of the first candidate that accepts the transaction. */
async function startApplication(
  transceive: Transceive,
  candidateIds: Uint8Array[],
  terminalData: ValueByTag,
): Promise<ValueByTag> {
  for (const applicationId of candidateIds) {
    const selection = await sendCommand(transceive, buildSelectCommand(applicationId));
    if (selection.status !== SUCCESS_STATUS) {
      continue;
    }
    const pdol = parseTlvValues(selection.data).get(TAGS.pdol) ?? new Uint8Array();
    const response = await sendCommand(transceive, buildGpoCommand(fillDol(pdol, terminalData)));
    if (response.status !== SELECT_NEXT_STATUS) {
      const values = parseGpoResponse(requireData(response, 'GET PROCESSING OPTIONS'));
      return new Map([...values, [TAGS.dedicatedFileName, applicationId]]);
    }
  }
  throw new EmvError('contactless_refused', `all ${candidateIds.length} applications refused`);
}

async function readRecords(transceive: Transceive, gpoData: ValueByTag): Promise<ValueByTag> {
  const afl = gpoData.get(TAGS.applicationFileLocator) ?? new Uint8Array();
  const entries: [string, Uint8Array][] = [];
  for (const { shortFileId, recordNumber } of parseAfl(afl)) {
    const command = buildReadRecordCommand(shortFileId, recordNumber);
    const record = requireData(await sendCommand(transceive, command), 'READ RECORD');
    entries.push(...parseTlvValues(record));
  }
  return new Map(entries);
}

async function generateCryptogram(
  transceive: Transceive,
  recordData: ValueByTag,
  terminalData: ValueByTag,
): Promise<ValueByTag> {
  const cdol = recordData.get(TAGS.cdol1);
  if (!cdol) {
    throw new EmvError('unsupported_card', 'the card has no CDOL1, as in magnetic stripe mode');
  }
  const command = buildGenerateAcCommand(fillDol(cdol, terminalData));
  const response = await sendCommand(transceive, command);
  return parseGenerateAcResponse(requireData(response, 'GENERATE AC'));
}

/**
 * Runs a contactless transaction and resolves to its authorization data, as hexadecimal BER-TLV.
 * The result contains the card number: send it, and keep no reference to it.
 */
export async function readCard(
  transceive: Transceive,
  transaction: EmvTransaction,
): Promise<string> {
  const initialTerminalData = buildTerminalData(transaction);
  const candidateIds = listCandidateIds(await readDirectory(transceive), transaction.cardFunding);
  const gpoData = await startApplication(transceive, candidateIds, initialTerminalData);
  const terminalData = selectCvm(initialTerminalData, gpoData);
  const recordData = await readRecords(transceive, gpoData);
  // A Visa card has already returned its cryptogram.
  const cryptogramData = gpoData.has(TAGS.cryptogram)
    ? []
    : await generateCryptogram(transceive, recordData, terminalData);

  const cardData = new Map([...recordData, ...gpoData, ...cryptogramData]);
  assertOnlineCryptogram(cardData);
  return encodeAuthorizationData(cardData, terminalData);
}
