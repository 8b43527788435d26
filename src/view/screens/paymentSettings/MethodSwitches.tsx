import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SETTING_BY_METHOD } from '../../../../domain/paymentSettings';
import type { SaleMethod } from '../../../../domain/saleMethods';
import { ListCard, ListRow, SwitchRow } from '../../../design-system';
import type { Pricing } from '../../../hooks/charge/chargeQuote';
import type { SettingsChange } from '../../../hooks/paymentSettings/useSettingsEditor';
import { useIsNfcSupported } from '../../../hooks/tap/useIsNfcSupported';
import { SALE_METHOD_ICONS } from '../../elements/saleDisplay';
import { CHARGE_METHODS } from '../charge/methods/chargeMethods';
import { useStartingRateText } from '../charge/methods/useStartingRateText';

export interface SettingsSectionProps {
  pricing: Pricing;
  isDisabled: boolean;
  onChange: (change: SettingsChange) => void;
}

function MethodSwitch({
  method,
  pricing,
  isDisabled,
  onChange,
}: SettingsSectionProps & { method: SaleMethod }): ReactElement {
  const { t } = useTranslation();
  const isNfcSupported = useIsNfcSupported();
  const rateText = useStartingRateText(pricing.rates, method);
  const settingName = SETTING_BY_METHOD[method];
  const rowProps = { icon: SALE_METHOD_ICONS[method], title: t(`sales.method.${method}`) };

  if (method === 'tap' && isNfcSupported === false) {
    return (
      <ListRow {...rowProps} tone="neutral" subtitle={t('tap.notices.nfcUnsupported.title')} />
    );
  }
  return (
    <SwitchRow
      {...rowProps}
      subtitle={rateText}
      value={pricing.settings[settingName]}
      isDisabled={isDisabled}
      onChange={isEnabled => onChange({ [settingName]: isEnabled })}
    />
  );
}

export function MethodSwitches(sectionProps: SettingsSectionProps): ReactElement {
  return (
    <ListCard>
      {CHARGE_METHODS.map(({ id }) => (
        <MethodSwitch key={id} method={id} {...sectionProps} />
      ))}
    </ListCard>
  );
}
