import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, OptionSheet } from '../../design-system';

interface FilterChipProps<Value> {
  /** The title of the sheet, and the chip's label while no option is selected. */
  title: string;
  /** The label of the option that removes the filter. */
  allLabel: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

export function FilterChip<Value>({
  title,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        isDropdown
        isSelected={value !== undefined}
        label={options.find(option => option.value === value)?.label ?? title}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Value | undefined>
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        closeLabel={t('common.close')}
        options={[{ value: undefined, label: allLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
