import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import QrCodeSvg from 'react-native-qrcode-svg';
import styled from 'styled-components/native';
import { BRAND_COLORS, getColor, RADIUS, SPACING, useIsCompactHeight } from '../../design-system';

// Scanners need dark modules inside a light margin, so the frame is white in both themes.
const Frame = styled.View`
  align-self: center;
  padding: ${SPACING.lg}px;
  border: 1px solid ${getColor('divider')};
  border-radius: ${RADIUS.card}px;
  background-color: ${BRAND_COLORS.white};
`;

export function QrCode({ value }: { value: string }): ReactElement {
  const { t } = useTranslation();
  const size = useIsCompactHeight() ? 160 : 200;
  return (
    <Frame accessible role="img" aria-label={t('pix.qrCode')}>
      <QrCodeSvg value={value} size={size} color={BRAND_COLORS.ink} />
    </Frame>
  );
}
