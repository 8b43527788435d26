import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardSkeleton } from '../../../design-system';
import type { Sale } from '../../../services/api/schema.generated';
import { PlaceholderScreen } from '../../elements/PlaceholderScreen';
import { ScreenHeader } from '../../elements/ScreenHeader';

const SKELETON_HEIGHT = 440;

interface SalePlaceholderScreenProps {
  title: string;
  query: UseQueryResult<Sale>;
}

/** Stands for a screen of one sale until the sale has loaded. */
export function SalePlaceholderScreen({ title, query }: SalePlaceholderScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PlaceholderScreen header={<ScreenHeader title={title} />} query={query}>
      <CardSkeleton label={t('common.loading')} height={SKELETON_HEIGHT} />
    </PlaceholderScreen>
  );
}
