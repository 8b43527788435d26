import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardSkeleton, Row, Skeleton } from '../../../design-system';

const BAR_HEIGHTS = [150, 70, 110, 130, 120, 160, 200];

export function PerformanceSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Card aria-hidden gap="md">
        <Skeleton width="35%" height={12} />
        <Skeleton width="60%" height={28} />
        <Row align="flex-end" justify="space-between">
          {BAR_HEIGHTS.map(height => (
            <Skeleton key={height} width="11%" height={height} />
          ))}
        </Row>
      </Card>
      <CardSkeleton label={t('common.loading')} height={76} />
    </>
  );
}
