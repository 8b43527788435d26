import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CardBrandMark,
  Column,
  Row,
  useIsCompactHeight,
  useIsLargeText,
} from '../../../../design-system';
import { getNextFieldProps } from '../../../elements/form/getNextFieldProps';
import { FormField } from '../../../elements/FormField';
import { CVV_MASK, getCardNumberMask, getExpiryMask, parseCardNumber } from './cardInput';
import { MAX_HOLDER_NAME_LENGTH } from './cardSchema';
import type { CardForm } from './useCardForm';

interface CardFieldsProps {
  form: CardForm;
  isReadOnly: boolean;
  onCvvFocusChange: (isFocused: boolean) => void;
  onSubmit: () => void;
}

export function CardFields({
  form: { card, control, setFocus },
  isReadOnly,
  onCvvFocusChange,
  onSubmit,
}: CardFieldsProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const { brand, cvvLength } = parseCardNumber(card.number);
  const fieldProps = { control, readOnly: isReadOnly, autoCorrect: false };
  const numericFieldProps = { ...fieldProps, inputMode: 'numeric' } as const;

  return (
    <Card gap={isCompact ? 'sm' : 'lg'} paddingY={isCompact ? 'md' : 'lg'}>
      <FormField
        {...numericFieldProps}
        name="number"
        label={t('charge.card.number')}
        placeholder="0000 0000 0000 0000"
        mask={getCardNumberMask}
        trailing={
          brand &&
          !isLargeText && (
            <Column paddingX="sm">
              <CardBrandMark brand={brand} />
            </Column>
          )
        }
        autoComplete="cc-number"
        {...getNextFieldProps(() => setFocus('expiry'))}
      />
      <Row gap="md" align="flex-start">
        <Column flex>
          <FormField
            {...numericFieldProps}
            name="expiry"
            label={t('charge.card.expiry')}
            placeholder={t('charge.card.expiryPlaceholder')}
            mask={getExpiryMask}
            autoComplete="cc-exp"
            {...getNextFieldProps(() => setFocus('cvv'))}
          />
        </Column>
        <Column flex>
          <FormField
            {...numericFieldProps}
            name="cvv"
            label={t('charge.card.cvv')}
            placeholder={t('charge.card.cvvPlaceholder', { length: cvvLength })}
            mask={CVV_MASK}
            autoComplete="cc-csc"
            onFocus={() => onCvvFocusChange(true)}
            onBlur={() => onCvvFocusChange(false)}
            {...getNextFieldProps(() => setFocus('holderName'))}
          />
        </Column>
      </Row>
      <FormField
        {...fieldProps}
        name="holderName"
        label={t('charge.card.holderName')}
        maxLength={MAX_HOLDER_NAME_LENGTH}
        autoCapitalize="characters"
        autoComplete="cc-name"
        returnKeyType="go"
        onSubmitEditing={() => onSubmit()}
      />
    </Card>
  );
}
