import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QrCodeSvg from 'react-native-qrcode-svg';
import styled from 'styled-components/native';
import {
  BRAND_COLORS,
  getColor,
  RADIUS,
  Skeleton,
  SPACING,
  useIsCompactHeight,
} from '../../design-system';

// Scanners need dark modules inside a light margin, so the frame is white in both themes.
const Frame = styled.View`
  align-self: center;
  padding: ${SPACING.lg}px;
  border: 1px solid ${getColor('divider')};
  border-radius: ${RADIUS.card}px;
  background-color: ${BRAND_COLORS.white};
`;

const EmptyFrame = styled(Frame)`
  background-color: ${getColor('card')};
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

export function QrCodeSkeleton(): ReactElement {
  const { t } = useTranslation();
  const size = useQrCodeSize();
  return (
    <EmptyFrame accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton width={size} height={size} />
    </EmptyFrame>
  );
}
