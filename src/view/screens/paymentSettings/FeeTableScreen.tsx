import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { FeeRate } from '../../../../domain/fees';
import { resolveCardFunding, SALE_METHODS, type SaleMethod } from '../../../../domain/saleMethods';
import { Chip, Note, Row, Screen, SectionLabel } from '../../../design-system';
import { usePricing } from '../../../hooks/charge/usePricing';
import { useFormatters } from '../../../hooks/useFormatters';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { PricingPlaceholder } from '../charge/PricingPlaceholder';
import { EXAMPLE_GROSS_CENTS, FeeTable } from './FeeTable';

const CARD_METHODS = SALE_METHODS.filter(method => resolveCardFunding(method) !== null);

const MethodCell = styled.View`
  flex-grow: 1;
  width: 40%;
`;

/** Debit first, then credit by number of installments. */
function listCardRates(rates: FeeRate[], method: SaleMethod): FeeRate[] {
  const getSortKey = (rate: FeeRate): number =>
    rate.cardFunding === 'debit' ? 0 : rate.installments;
  return rates
    .filter(rate => rate.method === method)
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}

function FeeSections({ rates }: { rates: FeeRate[] }): ReactElement {
  const { t } = useTranslation();
  const [cardMethod, setCardMethod] = useState<SaleMethod>('tap');

  return (
    <>
      <SectionLabel label={t('paymentSettings.fees.withoutCard')} />
      <FeeTable rates={rates.filter(rate => rate.cardFunding === null)} />
      <SectionLabel label={t('paymentSettings.fees.withCard')} />
      <Row wrap gap="sm">
        {CARD_METHODS.map(method => (
          <MethodCell key={method}>
            <Chip
              label={t(`sales.shortMethod.${method}`)}
              isSelected={method === cardMethod}
              onPress={() => setCardMethod(method)}
            />
          </MethodCell>
        ))}
      </Row>
      <Note icon={CalendarCheck}>{t('paymentSettings.fees.settlement')}</Note>
      <FeeTable rates={listCardRates(rates, cardMethod)} />
    </>
  );
}

export function FeeTableScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const pricingQuery = usePricing();
  const subtitle = t('paymentSettings.fees.example', { amount: formatMoney(EXAMPLE_GROSS_CENTS) });

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t('paymentSettings.fees.title')} subtitle={subtitle} />}
      banner={<OfflineBanner />}
      onRefresh={pricingQuery.refetch}
    >
      {pricingQuery.pricing ? (
        <FeeSections rates={pricingQuery.pricing.rates} />
      ) : (
        <PricingPlaceholder query={pricingQuery} />
      )}
    </Screen>
  );
}
