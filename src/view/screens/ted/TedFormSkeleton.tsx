import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, RADIUS, SectionLabel, SIZES, Skeleton } from '../../../design-system';

const FIELD_COUNT = 5;

export function TedFormSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel label={t('ted.accountSection')} />
      <Card accessible role="progressbar" aria-label={t('common.loading')} gap="lg">
        {Array.from({ length: FIELD_COUNT }, (_, index) => (
          <Column key={index} gap="md">
            <Skeleton width="35%" height={14} />
            <Skeleton height={SIZES.input} radius={RADIUS.input} />
          </Column>
        ))}
      </Card>
    </>
  );
}
