import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keypad } from '../../design-system';
import { appendAmountDigits, deleteAmountDigit } from '../../shared/amountInput';

interface AmountKeypadProps {
  amountCents: number;
  onChange: (amountCents: number) => void;
}

export function AmountKeypad({ amountCents, onChange }: AmountKeypadProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Keypad
      hasDoubleZero
      deleteLabel={t('common.deleteDigit')}
      onDigits={digits => onChange(appendAmountDigits(amountCents, digits))}
      onDelete={() => onChange(deleteAmountDigit(amountCents))}
      onClear={() => onChange(0)}
    />
  );
}
