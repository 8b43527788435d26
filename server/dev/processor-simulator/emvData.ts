const PAN_TAG = '5a';
const TRACK_2_TAG = '57';
const CONSTRUCTED_BIT = 0x20;
/** A tag of one or more bytes, then a length in short or long form. */
const TLV_HEADER =
  /^(?<tag>[13579bdf]f(?:[89a-f].)*[0-7].|..)(?:81(?<oneByte>..)|82(?<twoBytes>....)|(?<short>[0-7].))/;

/** Returns the card number in hexadecimal BER-TLV `emvData`, or undefined when it has none. */
export function findCardNumber(emvData: string): string | undefined {
  const header = TLV_HEADER.exec(emvData.toLowerCase());
  if (!header?.groups) {
    return undefined;
  }
  const { tag = '', oneByte, twoBytes, short = '' } = header.groups;
  const content = emvData.slice(header[0].length);
  const valueLength = 2 * Number.parseInt(oneByte ?? twoBytes ?? short, 16);
  if (tag === PAN_TAG || tag === TRACK_2_TAG) {
    return /^\d{12,19}/.exec(content.slice(0, valueLength))?.[0];
  }
  const isConstructed = (Number.parseInt(tag.slice(0, 2), 16) & CONSTRUCTED_BIT) !== 0;
  return findCardNumber(isConstructed ? content : content.slice(valueLength));
}
