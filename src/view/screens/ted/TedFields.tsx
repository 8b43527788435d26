import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ACCOUNT_TYPES, MAX_HOLDER_NAME_LENGTH } from '../../../../domain/bankAccounts';
import { Card, PickerField, SectionLabel, TextLink } from '../../../design-system';
import type { BankAccount } from '../../../hooks/outgoing/outgoingPayment';
import { useMerchant } from '../../../hooks/session/useMerchant';
import type { Bank } from '../../../services/api/schema.generated';
import { formatTaxId } from '../../../shared/formatting/identifiers';
import { getNextFieldProps } from '../../elements/form/getNextFieldProps';
import { TaxIdField } from '../../elements/form/TaxIdField';
import { FormField } from '../../elements/FormField';
import { BankField } from './BankField';

interface AccountFieldsProps {
  form: UseFormReturn<BankAccount>;
  banks: Bank[];
}

export function AccountFields({
  form: { control, setFocus },
  banks,
}: AccountFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { field: accountTypeField } = useController({ control, name: 'accountType' });
  return (
    <>
      <SectionLabel label={t('ted.accountSection')} />
      <Card gap="lg">
        <BankField control={control} banks={banks} onSubmitEditing={() => setFocus('branch')} />
        <FormField
          control={control}
          name="branch"
          label={t('ted.branch')}
          placeholder="0000"
          inputMode="numeric"
          autoComplete="off"
          {...getNextFieldProps(() => setFocus('accountNumber'))}
          hint={t('ted.branchHint')}
        />
        <FormField
          control={control}
          name="accountNumber"
          label={t('ted.accountNumber')}
          placeholder="00000-0"
          hint={t('ted.accountNumberHint')}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          {...getNextFieldProps(() => setFocus('holderName'))}
        />
        <PickerField
          label={t('ted.accountType')}
          options={ACCOUNT_TYPES.map(value => ({ value, label: t(`ted.accountTypes.${value}`) }))}
          value={accountTypeField.value}
          onChange={accountTypeField.onChange}
        />
      </Card>
    </>
  );
}

interface HolderFieldsProps {
  form: UseFormReturn<BankAccount>;
  onSubmit: () => void;
}

export function HolderFields({ form, onSubmit }: HolderFieldsProps): ReactElement {
  const { control, setFocus, setValue } = form;
  const { t } = useTranslation();
  const merchant = useMerchant();

  function fillOwnDetails(): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('holderName', merchant.legalName, options);
    setValue('holderTaxId', formatTaxId(merchant.taxId), options);
  }

  return (
    <>
      <SectionLabel
        label={t('ted.holderSection')}
        trailing={<TextLink label={t('ted.useOwnDetails')} onPress={fillOwnDetails} />}
      />
      <Card gap="lg">
        <FormField
          control={control}
          name="holderName"
          label={t('ted.holderName')}
          icon={User}
          maxLength={MAX_HOLDER_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          {...getNextFieldProps(() => setFocus('holderTaxId'))}
        />
        <TaxIdField
          control={control}
          name="holderTaxId"
          label={t('ted.holderTaxId')}
          returnKeyType="done"
          onSubmitEditing={() => onSubmit()}
        />
      </Card>
    </>
  );
}
