import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Note, Screen, SectionLabel } from '../../../design-system';
import { useMerchant } from '../../../hooks/session/useMerchant';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Address } from '../../../services/api/schema.generated';
import { formatPostalCodeInput } from '../../elements/form/fieldInput';
import { ScreenHeader } from '../../elements/ScreenHeader';

function AddressCard({ address }: { address: Address }): ReactElement {
  const { t } = useTranslation();
  const { street, number, complement, district, city, state, postalCode } = address;
  return (
    <Card>
      <DetailRow
        label={t('profile.details.street')}
        value={[street, number, complement].filter(Boolean).join(', ')}
      />
      <DetailRow label={t('profile.details.district')} value={district} />
      <DetailRow label={t('profile.details.city')} value={`${city}, ${state}`} />
      <DetailRow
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
      <Card>
        <DetailRow label={t(`profile.legalName.${taxType}`)} value={merchant.legalName} />
        {tradeName ? <DetailRow label={t('profile.details.tradeName')} value={tradeName} /> : null}
        <DetailRow label={taxType} value={formatTaxId(merchant.taxId)} />
        <DetailRow
          label={t(`profile.details.date.${taxType}`)}
          value={formatDate(merchant.birthOrOpeningDate, 'numeric')}
        />
      </Card>
      <SectionLabel label={t('profile.details.contact')} />
      <Card>
        <DetailRow label={t('profile.phone')} value={formatPhone(merchant.phone)} />
        <DetailRow label={t('profile.details.email')} value={merchant.email} />
      </Card>
      <SectionLabel label={t('profile.details.address')} />
      <AddressCard address={merchant.address} />
      <Note icon={ShieldCheck}>{t('profile.details.verifiedNote')}</Note>
    </Screen>
  );
}
