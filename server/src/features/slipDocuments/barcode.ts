import bwipjs from 'bwip-js/node';

/** FEBRABAN's ratio of a wide element to a narrow one. */
const WIDE_ELEMENT_WIDTH = 3;

/** Positions and widths are in narrow-bar widths. */
interface BarcodeGeometry {
  width: number;
  bars: { x: number; width: number }[];
}

/** Encodes `digits` in Interleaved 2 of 5. */
export function encodeBarcode(digits: string): BarcodeGeometry {
  const [symbol] = bwipjs.raw('interleaved2of5', digits, {});
  if (!symbol || !('sbs' in symbol)) {
    throw new Error('bwip-js returned no linear symbol for interleaved2of5');
  }
  const geometry: BarcodeGeometry = { width: 0, bars: [] };
  let x = 0;
  // `sbs` alternates the widths of bars and spaces, starting with a bar.
  for (const [index, elementWidth] of symbol.sbs.entries()) {
    const width = elementWidth > 1 ? WIDE_ELEMENT_WIDTH : 1;
    if (index % 2 === 0) {
      geometry.bars.push({ x, width });
      geometry.width = x + width;
    }
    x += width;
  }
  return geometry;
}
