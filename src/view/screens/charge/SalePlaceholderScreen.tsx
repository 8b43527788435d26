import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { Sale } from '../../../services/api/schema.generated';
import { PlaceholderScreen } from '../../elements/PlaceholderScreen';
import { ReceiptSkeleton } from '../../elements/ReceiptSkeleton';
import { ScreenHeader } from '../../elements/ScreenHeader';

interface SalePlaceholderScreenProps {
  title: string;
  query: UseQueryResult<Sale>;
}

/** Stands for a screen of one sale until the sale has loaded. */
export function SalePlaceholderScreen({ title, query }: SalePlaceholderScreenProps): ReactElement {
  return (
    <PlaceholderScreen header={<ScreenHeader title={title} />} query={query}>
      <ReceiptSkeleton />
    </PlaceholderScreen>
  );
}
