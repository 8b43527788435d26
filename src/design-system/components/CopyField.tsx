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
  /** Shows the whole value, for a code that people read out or type. */
  isMultiline?: boolean;
}

export function CopyField({
  value,
  label,
  onCopy,
  isMultiline = false,
}: CopyFieldProps): ReactElement {
  return (
    <Container aria-label={label} onPress={() => onCopy()}>
      <WrappingText variant="bodyStrong" color="accent" numberOfLines={isMultiline ? undefined : 1}>
        {value}
      </WrappingText>
      <Icon icon={Copy} color="accent" />
    </Container>
  );
}
