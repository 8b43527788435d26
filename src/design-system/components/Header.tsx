import type { ReactElement, ReactNode } from 'react';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import styled from 'styled-components/native';
import type { IconComponent } from '../icons/Icon';
import { cardSurface } from '../surfaces/Card';
import { ELEVATION, MAX_REGULAR_FONT_SCALE, RADIUS, SIZES } from '../tokens';
import type { Action } from './Button';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';

const Bar = styled(Row)`
  ${cardSurface}
  min-height: ${SIZES.header}px;
  border-radius: ${RADIUS.header}px;
`;

const BarText = styled(Text).attrs({
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_REGULAR_FONT_SCALE,
})``;

export interface HeaderProps {
  title: string;
  subtitle?: string;
  back?: Action & { icon?: IconComponent };
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({ title, subtitle, back, leading, trailing }: HeaderProps): ReactElement {
  return (
    <Bar paddingX="sm" paddingY="xs" style={ELEVATION.card}>
      {back && <IconButton {...back} icon={back.icon ?? ChevronLeft} />}
      {leading}
      <Column flex paddingX="sm">
        <BarText role="heading" variant="header">
          {title}
        </BarText>
        {subtitle ? (
          <BarText variant="secondary" color="textSecondary">
            {subtitle}
          </BarText>
        ) : null}
      </Column>
      {trailing}
    </Bar>
  );
}
