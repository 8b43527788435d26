import { useMemo, useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PickerField, SearchField } from '../../../design-system';
import type { BankAccount } from '../../../hooks/outgoing/outgoingPayment';
import type { Bank } from '../../../services/api/schema.generated';
import { filterBanks } from './filterBanks';

interface BankFieldProps {
  control: Control<BankAccount>;
  banks: Bank[];
  onSubmitEditing: () => void;
}

/** The bank picker and its search field, which selects the first match. */
export function BankField({ control, banks, onSubmitEditing }: BankFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'bankCode' });
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(() => filterBanks(banks, searchText), [banks, searchText]);
  const isNarrowed = matches.length < banks.length;

  function searchBanks(text: string): void {
    setSearchText(text);
    const nextMatches = filterBanks(banks, text);
    if (nextMatches.length < banks.length) {
      field.onChange(nextMatches[0]?.code ?? '');
    }
  }

  return (
    <>
      <SearchField
        ref={field.ref}
        label={t('ted.searchBank')}
        isLabelHidden={false}
        placeholder={t('ted.searchPlaceholder')}
        clearLabel={t('ted.clearSearch')}
        value={searchText}
        onChangeText={searchBanks}
        hint={isNarrowed ? t('ted.bankCount', { count: matches.length }) : undefined}
        error={matches.length === 0 ? t('ted.noBankMatches') : undefined}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmitEditing}
      />
      <PickerField
        label={t('ted.bank')}
        options={[
          { value: '', label: t('ted.chooseBank') },
          ...matches.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` })),
        ]}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </>
  );
}
