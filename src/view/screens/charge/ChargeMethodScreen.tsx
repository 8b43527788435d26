import { useNavigation } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ListCard,
  ListRow,
  PageTitle,
  Screen,
  SectionLabel,
} from '../../../design-system';
import type { Pricing } from '../../../hooks/charge/chargeQuote';
import { usePricing } from '../../../hooks/charge/usePricing';
import { chargeDraftStarted } from '../../../shared/redux/chargeDraftSlice';
import { useAppDispatch } from '../../../shared/redux/hooks';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { SALE_METHOD_ICONS } from '../../elements/saleDisplay';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { CHARGE_SECTIONS, type ChargeMethod } from './methods/ChargeMethod';
import { useAvailableMethods } from './methods/useAvailableMethods';
import { PricingPlaceholder } from './PricingPlaceholder';

function MethodRow({ method, pricing }: { method: ChargeMethod; pricing: Pricing }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const subtitle = method.useSubtitle(pricing);

  function startCharge(): void {
    const feePassThrough = pricing.settings.feePassThroughDefault;
    dispatch(chargeDraftStarted({ method: method.id, feePassThrough }));
    navigation.navigate('ChargeAmount');
  }

  return (
    <ListRow
      icon={SALE_METHOD_ICONS[method.id]}
      title={t(`sales.method.${method.id}`)}
      subtitle={subtitle}
      hasChevron
      onPress={startCharge}
    />
  );
}

interface MethodListProps {
  methods: ChargeMethod[];
  pricing: Pricing;
}

function MethodList({ methods, pricing }: MethodListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSettings = (): void => navigation.navigate('PaymentSettings');
  if (methods.length === 0) {
    return (
      <EmptyState
        title={t('charge.method.emptyTitle')}
        message={t('charge.method.emptyMessage')}
        action={{ label: t('charge.method.emptyAction'), onPress: openSettings }}
      />
    );
  }
  const sections = CHARGE_SECTIONS.filter(name => methods.some(({ section }) => section === name));
  return (
    <>
      {sections.map(section => (
        <Fragment key={section}>
          <SectionLabel label={t(`charge.method.sections.${section}`)} />
          <ListCard>
            {methods
              .filter(method => method.section === section)
              .map(method => (
                <MethodRow key={method.id} method={method} pricing={pricing} />
              ))}
          </ListCard>
        </Fragment>
      ))}
      <Button
        label={t('charge.method.settings')}
        icon={SlidersHorizontal}
        variant="text"
        onPress={openSettings}
      />
    </>
  );
}

export function ChargeMethodScreen(): ReactElement {
  const { t } = useTranslation();
  const pricingQuery = usePricing();
  const methods = useAvailableMethods();
  const hasNoMethods = methods?.length === 0;
  const isLoadingError = !pricingQuery.pricing && Boolean(pricingQuery.error);

  return (
    <Screen
      width="form"
      header={<ScreenHeader title={t('charge.title')} subtitle={t('charge.step', { step: 1 })} />}
      banner={<OfflineBanner />}
      isCentered={hasNoMethods}
      onRefresh={pricingQuery.refetch}
    >
      {!hasNoMethods && !isLoadingError && <PageTitle title={t('charge.method.question')} />}
      {pricingQuery.pricing && methods ? (
        <MethodList methods={methods} pricing={pricingQuery.pricing} />
      ) : (
        <PricingPlaceholder query={pricingQuery} />
      )}
    </Screen>
  );
}
