import type { ReactElement } from 'react';
import { Amount, Column, Note, Text, useIsCompactHeight } from '../../design-system';
import { useFormatters } from '../../hooks/useFormatters';

interface AmountDisplayProps {
  label: string;
  amountCents: number;
  error?: string;
}

/** The amount that an `AmountKeypad` edits. */
export function AmountDisplay({ label, amountCents, error }: AmountDisplayProps): ReactElement {
  const { formatMoney } = useFormatters();
  // A short screen has room for one line beside the amount, and an error takes it.
  const isLabelHidden = useIsCompactHeight() && Boolean(error);

  return (
    <Column aria-live="polite">
      {!isLabelHidden && (
        <Text color="textSecondary" align="center">
          {label}
        </Text>
      )}
      <Amount variant="keypad" align="center" color={amountCents === 0 ? 'placeholder' : 'text'}>
        {formatMoney(amountCents)}
      </Amount>
      {error ? (
        <Note tone="error" align="center">
          {error}
        </Note>
      ) : null}
    </Column>
  );
}
