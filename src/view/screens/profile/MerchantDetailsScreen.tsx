import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Note, Screen, SectionLabel, Text } from '../../../design-system';
import { useMerchant } from '../../../hooks/session/useMerchant';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Address } from '../../../services/api/schema.generated';
import { formatPostalCodeInput } from '../../elements/form/fieldInput';
import { ScreenHeader } from '../../elements/ScreenHeader';

/** The label is above the value, because names, e-mails and streets need the full width. */
function DetailField({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column accessible gap="xxs">
      <Text variant="secondary" color="textSecondary">
        {label}
      </Text>
      <Text variant="bodyStrong" selectable>
        {value}
      </Text>
    </Column>
  );
}

function AddressCard({ address }: { address: Address }): ReactElement {
  const { t } = useTranslation();
  const { street, number, complement, district, city, state, postalCode } = address;
  return (
    <Card gap="md">
      <DetailField
        label={t('profile.details.street')}
        value={[street, number, complement].filter(Boolean).join(', ')}
      />
      <DetailField label={t('profile.details.district')} value={district} />
      <DetailField label={t('profile.details.city')} value={`${city}, ${state}`} />
      <DetailField
        label={t('profile.details.postalCode')}
        value={formatPostalCodeInput(postalCode)}
      />
    </Card>
  );
}

export function MerchantDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPhone, formatTaxId } = useFormatters();
  const merchant = useMerchant();
  const { taxType, tradeName } = merchant;
  return (
    <Screen header={<ScreenHeader title={t('profile.details.title')} />}>
      <SectionLabel label={t(`profile.details.holder.${taxType}`)} />
      <Card gap="md">
        <DetailField label={t(`profile.legalName.${taxType}`)} value={merchant.legalName} />
        {tradeName ? (
          <DetailField label={t('profile.details.tradeName')} value={tradeName} />
        ) : null}
        <DetailField label={taxType} value={formatTaxId(merchant.taxId)} />
        <DetailField
          label={t(`profile.details.date.${taxType}`)}
          value={formatDate(merchant.birthOrOpeningDate, 'long')}
        />
      </Card>
      <SectionLabel label={t('profile.details.contact')} />
      <Card gap="md">
        <DetailField label={t('profile.phone')} value={formatPhone(merchant.phone)} />
        <DetailField label={t('profile.details.email')} value={merchant.email} />
      </Card>
      <SectionLabel label={t('profile.details.address')} />
      <AddressCard address={merchant.address} />
      <Note icon={ShieldCheck} align="center">
        {t('profile.details.verifiedNote')}
      </Note>
    </Screen>
  );
}
