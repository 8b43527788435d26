import type { ReactElement } from 'react';
import styled, { useTheme } from 'styled-components/native';
import { getColor } from '../theme/themes';
import { RADIUS, SIZES, type ColorRole } from '../tokens';
import { Row } from './Flex';
import { Disc } from './IconTile';

const Box = styled.View<{ $isActive: boolean; $borderColor: ColorRole }>`
  flex-shrink: 1;
  align-items: center;
  justify-content: center;
  width: 46px;
  height: ${SIZES.input}px;
  border-width: ${({ $isActive }) => ($isActive ? 2 : 1)}px;
  border-color: ${({ $borderColor, theme }) => theme.colors[$borderColor]};
  border-radius: ${RADIUS.tile}px;
  background-color: ${getColor('card')};
`;

interface PinBoxesProps {
  length: number;
  filledCount: number;
  /** What a screen reader says, such as "3 of 6 digits entered". */
  label: string;
  hasError?: boolean;
}

export function PinBoxes({
  length,
  filledCount,
  label,
  hasError = false,
}: PinBoxesProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Row accessible role="img" aria-label={label} aria-live="polite" gap="sm" justify="center">
      {Array.from({ length }, (_, index) => {
        const isActive = index === filledCount;
        const validBorderColor = isActive ? 'accent' : 'controlBorder';
        return (
          <Box
            key={index}
            $isActive={isActive}
            $borderColor={hasError ? 'error' : validBorderColor}
          >
            {index < filledCount && <Disc $size={12} $color={colors.text} />}
          </Box>
        );
      })}
    </Row>
  );
}
