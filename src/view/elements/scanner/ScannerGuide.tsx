import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import styled from 'styled-components/native';
import { BRAND_COLORS, HERO_COLORS, RADIUS, SPACING } from '../../../design-system';
import type { ScannerViewProps } from '../../../services/device/types';

// A bill's barcode is long, so its frame follows the phone's long side.
const FRAME_SIZES: Record<ScannerViewProps['format'], ViewStyle> = {
  qr: { width: 248, height: 248 },
  itf: { width: 132, height: '88%' },
};

const CORNER_STYLES: ViewStyle[] = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

const Frame = styled.View`
  align-items: center;
  padding: ${SPACING.xl}px;
  border-radius: ${RADIUS.card}px;
  background-color: ${HERO_COLORS.inputFill};
  pointer-events: none;
`;

const AlignmentLine = styled.View`
  flex: 1;
  width: 2px;
  background-color: ${BRAND_COLORS.gold};
`;

const Corner = styled.View`
  position: absolute;
  width: 40px;
  height: 40px;
  border-color: ${BRAND_COLORS.gold};
  border-top-width: 4px;
  border-left-width: 4px;
  border-top-left-radius: ${RADIUS.card}px;
`;

export function ScannerGuide({ format }: Pick<ScannerViewProps, 'format'>): ReactElement {
  return (
    <Frame style={FRAME_SIZES[format]}>
      {format === 'itf' && <AlignmentLine />}
      {CORNER_STYLES.map((style, index) => (
        <Corner key={index} style={style} />
      ))}
    </Frame>
  );
}
