import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_INSTALLMENTS } from '../../../../domain/chargeLimits';
import { ListCard, ListRow, OptionSheet, SwitchRow } from '../../../design-system';
import type { SettingsSectionProps } from './MethodSwitches';

const INSTALLMENT_COUNTS = Array.from({ length: MAX_INSTALLMENTS }, (_, index) => index + 1);

export function ChargeDefaults({
  pricing: { settings },
  isDisabled,
  onChange,
}: SettingsSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListCard>
        <SwitchRow
          title={t('charge.amount.passThrough')}
          subtitle={t('paymentSettings.passThroughHint')}
          value={settings.feePassThroughDefault}
          isDisabled={isDisabled}
          onChange={feePassThroughDefault => onChange({ feePassThroughDefault })}
        />
        <ListRow
          title={t('paymentSettings.maxInstallments')}
          subtitle={t('paymentSettings.installmentLimit', { count: settings.maxInstallments })}
          hasChevron
          isDisabled={isDisabled}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      <OptionSheet
        isOpen={isSheetOpen}
        isHeightLimited
        title={t('paymentSettings.maxInstallments')}
        subtitle={t('paymentSettings.maxInstallmentsHint')}
        closeLabel={t('common.close')}
        options={INSTALLMENT_COUNTS.map(count => ({
          value: count,
          label: t('paymentSettings.installmentLimit', { count }),
        }))}
        value={settings.maxInstallments}
        onChange={maxInstallments => onChange({ maxInstallments })}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
