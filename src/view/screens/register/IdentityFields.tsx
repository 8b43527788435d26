import Building2 from 'lucide-react-native/icons/building-2';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getBirthOrOpeningDateRange, type TaxType } from '../../../../domain/identity';
import { getBusinessDate } from '../../../../domain/isoDate';
import { Card, Chip, Row } from '../../../design-system';
import { DateField } from '../../elements/form/DateField';
import { formatTaxIdInput, TAX_ID_PATTERNS } from '../../elements/form/fieldInput';
import { createTaxIdRule } from '../../elements/form/fieldRules';
import { getNextFieldProps } from '../../elements/form/getNextFieldProps';
import { TaxIdField } from '../../elements/form/TaxIdField';
import { FormField } from '../../elements/FormField';
import type { SectionFieldsProps } from './useApplicationForm';

const TAX_TYPES: TaxType[] = ['CPF', 'CNPJ'];

export function IdentityFields({ form, onSubmit }: SectionFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus, validateFields } = form;
  const [taxType, taxId] = useWatch({ control, name: ['taxType', 'taxId'] });
  const isTaxIdComplete = taxId.length === TAX_ID_PATTERNS[taxType].length;

  useEffect(() => {
    if (isTaxIdComplete) {
      validateFields(['taxId']);
    }
  }, [isTaxIdComplete, validateFields]);

  function selectTaxType(nextTaxType: TaxType): void {
    form.setValue('taxType', nextTaxType);
    form.clearErrors();
  }

  // The CPF mask would cut a pasted CNPJ short.
  function handleTaxIdText(text: string): string {
    if (taxType === 'CPF' && createTaxIdRule(t, 'CNPJ').safeParse(text).success) {
      selectTaxType('CNPJ');
      return formatTaxIdInput(text, 'CNPJ');
    }
    return formatTaxIdInput(text, taxType);
  }

  return (
    <>
      <Row gap="sm">
        {TAX_TYPES.map(option => (
          <Chip
            key={option}
            label={t(`register.identity.${option}.option`)}
            isSelected={option === taxType}
            onPress={() => selectTaxType(option)}
          />
        ))}
      </Row>
      <Card gap="lg">
        <FormField
          control={control}
          name="legalName"
          label={t(`register.identity.${taxType}.legalName`)}
          icon={taxType === 'CPF' ? User : Building2}
          autoComplete={taxType === 'CPF' ? 'name' : 'off'}
          autoCapitalize="words"
          autoCorrect={false}
          {...getNextFieldProps(() => setFocus('taxId'))}
        />
        <TaxIdField
          control={control}
          name="taxId"
          label={taxType}
          taxType={taxType}
          formatText={handleTaxIdText}
          {...getNextFieldProps(() => setFocus('birthOrOpeningDate'))}
        />
        <DateField
          control={control}
          name="birthOrOpeningDate"
          label={t(`register.identity.${taxType}.date`)}
          {...getBirthOrOpeningDateRange(taxType, getBusinessDate(new Date()))}
          {...getNextFieldProps(() => setFocus('tradeName'))}
        />
        <FormField
          control={control}
          name="tradeName"
          label={t('register.identity.tradeName')}
          hint={t('register.identity.tradeNameHint')}
          icon={Store}
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={onSubmit}
        />
      </Card>
    </>
  );
}
