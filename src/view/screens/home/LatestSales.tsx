import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBusinessDate } from '../../../../domain/isoDate';
import { EmptyState, ListCard, ListSkeleton, SectionLabel, TextLink } from '../../../design-system';
import { usePreferences } from '../../../hooks/usePreferences';
import type { Sale } from '../../../services/api/schema.generated';
import { SaleRow } from '../../elements/SaleRow';

const LATEST_SALE_COUNT = 5;

/** `sales` is undefined while it loads. */
export function LatestSales({ sales }: { sales: Sale[] | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { preferences } = usePreferences();
  const today = getBusinessDate(new Date());

  if (sales?.length === 0) {
    return (
      <EmptyState
        isBelowContent
        title={t('sales.empty.title')}
        message={t('sales.empty.message')}
      />
    );
  }
  return (
    <>
      <SectionLabel
        label={t('home.latestSales')}
        trailing={
          <TextLink
            label={t('home.seeAll')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Sales' })}
          />
        }
      />
      {sales ? (
        <ListCard>
          {sales.slice(0, LATEST_SALE_COUNT).map(sale => (
            <SaleRow
              key={sale.id}
              sale={sale}
              isAmountMasked={preferences.isBalanceMasked}
              showsDate={getBusinessDate(new Date(sale.occurredAt)) !== today}
            />
          ))}
        </ListCard>
      ) : (
        <ListSkeleton label={t('common.loading')} rowCount={LATEST_SALE_COUNT} />
      )}
    </>
  );
}
