import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Percent from 'lucide-react-native/icons/percent';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ListCard, ListRow, Screen, SectionLabel } from '../../../design-system';
import { usePricing } from '../../../hooks/charge/usePricing';
import { useSettingsEditor } from '../../../hooks/paymentSettings/useSettingsEditor';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { getErrorMessage } from '../../../shared/i18n/getErrorMessage';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { SALE_METHOD_ICONS } from '../../elements/saleDisplay';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { useCardMachineSummary } from '../cardMachines/useCardMachineSummary';
import { PricingPlaceholder } from '../charge/PricingPlaceholder';
import { ChargeDefaults } from './ChargeDefaults';
import { MethodSwitches, type SettingsSectionProps } from './MethodSwitches';

function SaveErrorBanner({ saveError }: { saveError: Error }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="error"
      icon={CircleAlert}
      title={t('paymentSettings.saveFailed')}
      message={getErrorMessage(saveError, t)}
    />
  );
}

function SettingsLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const machineSummary = useCardMachineSummary();
  return (
    <ListCard>
      <ListRow
        icon={Percent}
        title={t('paymentSettings.fees.title')}
        subtitle={t('paymentSettings.fees.subtitle')}
        hasChevron
        onPress={() => navigation.navigate('FeeTable')}
      />
      <ListRow
        icon={SALE_METHOD_ICONS.machine}
        title={t('cardMachine.title')}
        subtitle={machineSummary}
        hasChevron
        onPress={() => navigation.navigate('CardMachines')}
      />
    </ListCard>
  );
}

function SettingsSections(sectionProps: SettingsSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel label={t('paymentSettings.sections.methods')} />
      <MethodSwitches {...sectionProps} />
      <SectionLabel label={t('paymentSettings.sections.defaults')} />
      <ChargeDefaults {...sectionProps} />
      <SectionLabel label={t('paymentSettings.sections.links')} />
      <SettingsLinks />
    </>
  );
}

export function PaymentSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const pricingQuery = usePricing();
  const { pendingChanges, saveError, saveChange } = useSettingsEditor();
  const { pricing } = pricingQuery;

  return (
    <Screen
      width="form"
      header={
        <ScreenHeader title={t('paymentSettings.title')} subtitle={t('paymentSettings.subtitle')} />
      }
      banner={<OfflineBanner />}
      // Above the list, the error would move the switch that the user is about to press again.
      footer={saveError && <SaveErrorBanner saveError={saveError} />}
      onRefresh={pricingQuery.refetch}
    >
      {pricing ? (
        <SettingsSections
          pricing={{ ...pricing, settings: { ...pricing.settings, ...pendingChanges } }}
          isDisabled={isOffline}
          onChange={saveChange}
        />
      ) : (
        <PricingPlaceholder query={pricingQuery} />
      )}
    </Screen>
  );
}
