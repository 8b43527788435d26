import styled from 'styled-components/native';
import { Column } from '../../design-system';

/** Takes the space above an `AmountKeypad`, and never shrinks below its content. */
export const AmountArea = styled(Column)`
  flex-grow: 1;
`;
