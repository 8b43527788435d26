import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RADIUS, Row, Skeleton } from '../../design-system';

const HEADER_HEIGHT = 212;
const ROW_COUNT = 6;

export function ReceiptSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} gap="lg">
      <Skeleton height={HEADER_HEIGHT} radius={RADIUS.tile} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Row key={index} justify="space-between">
          <Skeleton width="25%" height={14} />
          <Skeleton width="45%" height={14} />
        </Row>
      ))}
    </Card>
  );
}
