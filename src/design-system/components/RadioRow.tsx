import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import Ban from 'lucide-react-native/icons/ban';
import styled from 'styled-components/native';
import { Icon } from '../icons/Icon';
import { SelectedOptionContext } from '../surfaces/SelectedOptionContext';
import { ListRow, type ListRowProps } from './ListRow';

const INDICATOR_SIZE = 22;

const Indicator = styled.View<{ $isSelected: boolean }>`
  width: ${INDICATOR_SIZE}px;
  height: ${INDICATOR_SIZE}px;
  border-radius: ${INDICATOR_SIZE / 2}px;
  border-width: ${({ $isSelected }) => ($isSelected ? 7 : 1.5)}px;
  border-color: ${({ $isSelected, theme }) => theme.colors[$isSelected ? 'accent' : 'controlBorder']};
`;

interface RadioRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'trailing' | 'isDisabled'
> {
  isSelected: boolean;
  onPress: () => void;
}

/** A disabled row is not dimmed, because its subtitle gives the reason and must stay legible. */
export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  const selectedOptionRef = useContext(SelectedOptionContext);
  const indicator = rowProps.isDisabled ? (
    <Icon icon={Ban} size={INDICATOR_SIZE} color="controlBorder" />
  ) : (
    <Indicator $isSelected={isSelected} />
  );

  return (
    <View ref={isSelected && !rowProps.isDisabled ? selectedOptionRef : null}>
      <ListRow
        {...rowProps}
        role="radio"
        aria-checked={isSelected}
        isDimmed={false}
        leading={indicator}
      />
    </View>
  );
}
