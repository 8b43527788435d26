import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QrCodeSvg from 'react-native-qrcode-svg';
import styled from 'styled-components/native';
import {
  BRAND_COLORS,
  Column,
  getColor,
  RADIUS,
  SPACING,
  useIsCompactHeight,
  WaitingMark,
} from '../../design-system';

// Scanners need dark modules inside a light margin, so the frame is white in both themes.
const Frame = styled.View`
  align-self: center;
  padding: ${SPACING.lg}px;
  border: 1px solid ${getColor('divider')};
  border-radius: ${RADIUS.card}px;
  background-color: ${BRAND_COLORS.white};
`;

function useQrCodeSize(): number {
  return useIsCompactHeight() ? 160 : 200;
}

export function QrCode({ value }: { value: string }): ReactElement {
  const { t } = useTranslation();
  const size = useQrCodeSize();
  return (
    <Frame accessible role="img" aria-label={t('pix.qrCode')}>
      <QrCodeSvg value={value} size={size} color={BRAND_COLORS.ink} />
    </Frame>
  );
}

/** Takes the height of a `QrCode` that the processor has not issued yet. */
export function QrCodePlaceholder(): ReactElement {
  const { t } = useTranslation();
  const size = useQrCodeSize();
  return (
    <Column paddingY="lg" accessible role="progressbar" aria-label={t('common.loading')}>
      <WaitingMark icon={Hourglass} size={size} />
    </Column>
  );
}
