import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBusinessDate } from '../../../../domain/isoDate';
import {
  Card,
  EmptyState,
  ListCard,
  ListSkeleton,
  SectionLabel,
  Text,
  TextLink,
  useIsCompactHeight,
} from '../../../design-system';
import { usePreferences } from '../../../hooks/usePreferences';
import type { Sale } from '../../../services/api/schema.generated';
import { SaleRow } from '../../elements/SaleRow';

const LATEST_SALE_COUNT = 5;

/** On a short screen an illustration would push the text behind the tab bar. */
function NoLatestSales(): ReactElement {
  const { t } = useTranslation();
  const isCompactHeight = useIsCompactHeight();

  if (!isCompactHeight) {
    return <EmptyState title={t('sales.empty.title')} message={t('sales.empty.message')} />;
  }
  return (
    <Card gap="xxs" paddingY="md">
      <Text role="heading" variant="rowTitle" align="center">
        {t('sales.empty.title')}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        {t('sales.empty.message')}
      </Text>
    </Card>
  );
}

/** `sales` is undefined while it loads. */
export function LatestSales({ sales }: { sales: Sale[] | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { preferences } = usePreferences();
  const today = getBusinessDate(new Date());

  if (sales?.length === 0) {
    return <NoLatestSales />;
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
