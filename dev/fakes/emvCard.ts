import { formatHex, parseHex } from '../../src/services/emv/bytes';
import { encodeTlv } from '../../src/services/emv/tlv';
import type { FakeNfcCard } from './nfc';

const PPSE_NAME = '325041592E5359532E4444463031';

const SELECT = '00A40400';
const GET_PROCESSING_OPTIONS = '80A80000';
const READ_FIRST_RECORD = '00B2010C';
const GENERATE_AC = '80AE8000';

const SUCCESS = '9000';
const WRONG_LENGTH = '6700';
const FILE_NOT_FOUND = '6A82';
const UNKNOWN_INSTRUCTION = '6D00';

const PDOL = '9F6604 9F0206 9F0306 9F1A02 9505 5F2A02 9A03 9C01 9F3704';
const CDOL = '9F0206 9F0306 9F1A02 9505 5F2A02 9A03 9C01 9F3704 9F3501 9F3403';
/** The sum of the lengths in `PDOL`, and also in `CDOL`. */
const DOL_DATA_LENGTH = 33;
/** Record 1 of file 1. */
const AFL = '08010100';
const CRYPTOGRAM_VALUES = '9F270180 9F36020001 9F26081122334455667788 9F100706011203A00000';

export interface FakeApplication {
  id: string;
  pan: string;
  /** The command whose response holds the cryptogram. */
  cryptogramCommand: 'gpo' | 'generateAc';
}

function encodeHex(tag: string, ...values: string[]): string {
  return formatHex(encodeTlv(tag, parseHex(values.join(''))));
}

function buildDirectory(applications: FakeApplication[]): string {
  const entries = applications.map(({ id }, index) =>
    encodeHex('61', encodeHex('4F', id), encodeHex('87', `0${index + 1}`)),
  );
  return buildFileControl(PPSE_NAME, encodeHex('BF0C', ...entries));
}

function buildFileControl(fileName: string, proprietaryData: string): string {
  return encodeHex('6F', encodeHex('84', fileName), encodeHex('A5', proprietaryData)) + SUCCESS;
}

function buildGpoResponse(hasPdol: boolean, data: Uint8Array): string {
  const templateHeaderLength = 2;
  if (data.length !== templateHeaderLength + (hasPdol ? DOL_DATA_LENGTH : 0)) {
    return WRONG_LENGTH;
  }
  const values = [encodeHex('82', '1980'), encodeHex('94', AFL), hasPdol ? CRYPTOGRAM_VALUES : ''];
  return encodeHex('77', ...values) + SUCCESS;
}

function buildRecord({ pan }: FakeApplication): string {
  const track2 = `${pan}D39122010000000000000F`;
  return encodeHex('70', encodeHex('57', track2), encodeHex('8C', CDOL)) + SUCCESS;
}

function answerCommand(application: FakeApplication, header: string, data: Uint8Array): string {
  const hasPdol = application.cryptogramCommand === 'gpo';
  switch (header) {
    case SELECT:
      return buildFileControl(application.id, hasPdol ? encodeHex('9F38', PDOL) : '');
    case GET_PROCESSING_OPTIONS:
      return buildGpoResponse(hasPdol, data);
    case READ_FIRST_RECORD:
      return buildRecord(application);
    case GENERATE_AC:
      return data.length === DOL_DATA_LENGTH
        ? encodeHex('77', CRYPTOGRAM_VALUES) + SUCCESS
        : WRONG_LENGTH;
    default:
      return UNKNOWN_INSTRUCTION;
  }
}

/** A contactless card that lists `applications` in order of priority. Each PAN has 16 digits. */
export function createEmvCard(applications: FakeApplication[]): FakeNfcCard {
  let selectedName = '';
  return command => {
    const header = formatHex(command.slice(0, 4));
    const data = command.slice(5, -1);
    if (header === SELECT) {
      selectedName = formatHex(data);
    }
    if (selectedName === PPSE_NAME) {
      return parseHex(buildDirectory(applications));
    }
    const application = applications.find(({ id }) => id === selectedName);
    return parseHex(application ? answerCommand(application, header, data) : FILE_NOT_FOUND);
  };
}
