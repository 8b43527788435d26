/* eslint-disable no-bitwise -- P2 of READ RECORD is a bit field. */
import type { NfcService } from '../device/types';
import { concatBytes, formatHex, parseHex } from './bytes';
import { EmvError } from './EmvError';
import { TAGS } from './tags';
import { encodeTlv } from './tlv';

export const SUCCESS_STATUS = '9000';
/** SW2 is the number of bytes that GET RESPONSE can fetch. */
const MORE_DATA_SW1 = '61';
/** SW2 is the Le with which to repeat the command. */
const WRONG_LENGTH_SW1 = '6C';
const STATUS_BYTE_COUNT = 2;
const MAX_DATA_LENGTH = 0xff;
const MAX_EXCHANGES_PER_COMMAND = 8;

export type Transceive = NfcService['transceive'];

export interface ApduResponse {
  data: Uint8Array;
  /** SW1 and SW2 in upper-case hexadecimal. */
  status: string;
}

function buildCommand(header: string, data: Uint8Array): Uint8Array {
  if (data.length > MAX_DATA_LENGTH) {
    const message = `command ${header} takes at most ${MAX_DATA_LENGTH} bytes, received ${data.length}`;
    throw new EmvError('malformed_response', message);
  }
  return concatBytes([parseHex(header), [data.length], data, [0x00]]);
}

export function buildSelectCommand(fileName: Uint8Array): Uint8Array {
  return buildCommand('00A40400', fileName);
}

export function buildGpoCommand(pdolData: Uint8Array): Uint8Array {
  return buildCommand('80A80000', encodeTlv(TAGS.commandTemplate, pdolData));
}

export function buildReadRecordCommand(shortFileId: number, recordNumber: number): Uint8Array {
  return Uint8Array.of(0x00, 0xb2, recordNumber, (shortFileId << 3) | 0x04, 0x00);
}

/** P1 requests an ARQC, the cryptogram of an online authorization. */
export function buildGenerateAcCommand(cdolData: Uint8Array): Uint8Array {
  return buildCommand('80AE8000', cdolData);
}

async function exchangeApdu(transceive: Transceive, command: Uint8Array): Promise<ApduResponse> {
  const response = await transceive(command);
  if (response.length < STATUS_BYTE_COUNT) {
    throw new EmvError('malformed_response', `response length ${response.length} has no status`);
  }
  return {
    data: response.slice(0, -STATUS_BYTE_COUNT),
    status: formatHex(response.slice(-STATUS_BYTE_COUNT)),
  };
}

/** Sends `command`, which ends with Le, and follows status words 61xx and 6Cxx to the result. */
export async function sendCommand(
  transceive: Transceive,
  command: Uint8Array,
): Promise<ApduResponse> {
  const chunks: Uint8Array[] = [];
  let nextCommand = command;
  for (let exchangeCount = 0; exchangeCount < MAX_EXCHANGES_PER_COMMAND; exchangeCount += 1) {
    const { data, status } = await exchangeApdu(transceive, nextCommand);
    const sw2 = parseHex(status.slice(2));
    if (status.startsWith(WRONG_LENGTH_SW1)) {
      nextCommand = concatBytes([nextCommand.slice(0, -1), sw2]);
    } else if (status.startsWith(MORE_DATA_SW1)) {
      chunks.push(data);
      nextCommand = concatBytes([parseHex('00C00000'), sw2]);
    } else {
      return { data: concatBytes([...chunks, data]), status };
    }
  }
  const message = `no final status after ${MAX_EXCHANGES_PER_COMMAND} exchanges`;
  throw new EmvError('malformed_response', message);
}
