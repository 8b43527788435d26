import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { cardSurface } from '../surfaces/Card';
import { ELEVATION, RADIUS, SIZES, SPACING } from '../tokens';
import { Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';

const Track = styled(Row)`
  ${cardSurface}
  border-radius: ${RADIUS.pill}px;
`;

const Segment = styled(Touchable)<{ $isSelected: boolean }>`
  flex: 1;
  justify-content: center;
  min-height: ${SIZES.touchTarget - 2 * SPACING.xs}px;
  padding: 0 ${SPACING.sm}px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ $isSelected, theme }) => theme.colors[$isSelected ? 'accent' : 'card']};
`;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Track role="radiogroup" aria-label={label} align="stretch" padding="xs" style={ELEVATION.card}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Segment
            key={option.label}
            $isSelected={isSelected}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onChange(option.value)}
          >
            <Text variant="label" color={isSelected ? 'onAccent' : 'text'} align="center">
              {option.label}
            </Text>
          </Segment>
        );
      })}
    </Track>
  );
}
