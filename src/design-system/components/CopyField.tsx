import type { ReactElement } from 'react';
import Copy from 'lucide-react-native/icons/copy';
import styled from 'styled-components/native';
import { Icon } from '../icons/Icon';
import { getColor } from '../theme/themes';
import { RADIUS, SIZES, SPACING } from '../tokens';
import { WrappingText } from './Text';
import { Touchable } from './Touchable';

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  align-self: stretch;
  justify-content: space-between;
  gap: ${SPACING.md}px;
  min-height: ${SIZES.input}px;
  padding: ${SPACING.md}px ${SPACING.lg}px;
  border: 1px dashed ${getColor('accent')};
  border-radius: ${RADIUS.input}px;
  background-color: ${getColor('accentSoft')};
`;

interface CopyFieldProps {
  value: string;
  /** Names the action, such as "Copy link". */
  label: string;
  onCopy: () => void;
  numberOfLines?: number;
}

export function CopyField({
  value,
  label,
  onCopy,
  numberOfLines = 1,
}: CopyFieldProps): ReactElement {
  return (
    <Container aria-label={label} onPress={() => onCopy()}>
      <WrappingText variant="bodyStrong" color="accent" numberOfLines={numberOfLines}>
        {value}
      </WrappingText>
      <Icon icon={Copy} color="accent" />
    </Container>
  );
}
