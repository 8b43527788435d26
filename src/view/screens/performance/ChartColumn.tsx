import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { getColor, Text } from '../../../design-system';

/** Wider than a column, so a label is centered on it without wrapping. */
const LABEL_WIDTH = 64;

const Container = styled.Pressable`
  flex: 1;
  align-items: center;
`;

const Label = styled.View`
  position: absolute;
  width: ${LABEL_WIDTH}px;
  pointer-events: none;
`;

const AxisLabel = styled(Label)`
  bottom: 0;
`;

const BreakMark = styled.View`
  position: absolute;
  top: 44px;
  width: 80%;
  height: 5px;
  background-color: ${getColor('card')};
  transform: rotate(-12deg);
`;

interface ChartColumnProps {
  /** The column's values in words, for a screen reader. */
  description: string;
  axisLabel: string;
  /** The amount of bars that exceed the axis. */
  overflowLabel: string | undefined;
  isSelected: boolean;
  onPress(): void;
}

/** The touch target over one pair of bars. It has the plot's full height, so zero can be selected. */
export function ChartColumn({
  description,
  axisLabel,
  overflowLabel,
  isSelected,
  onPress,
}: ChartColumnProps): ReactElement {
  return (
    <Container role="radio" aria-label={description} aria-checked={isSelected} onPress={onPress}>
      {overflowLabel && (
        <>
          <Label>
            <Text variant="badge" align="center" maxFontSizeMultiplier={1}>
              {overflowLabel}
            </Text>
          </Label>
          <BreakMark />
        </>
      )}
      <AxisLabel>
        <Text
          variant={isSelected ? 'badge' : 'caption'}
          color={isSelected ? 'text' : 'textSecondary'}
          align="center"
          maxFontSizeMultiplier={1}
        >
          {axisLabel}
        </Text>
      </AxisLabel>
    </Container>
  );
}
