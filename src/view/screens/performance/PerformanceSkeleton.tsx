import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Card, Column, Divider, Row, Skeleton, TextSkeleton } from '../../../design-system';
import { BAR_PLOT_HEIGHT } from './BarPlot';
import { KeyFiguresCard } from './KeyFiguresCard';

const BAR_HEIGHTS = [105, 50, 75, 90, 85, 115, 140];

const Plot = styled(Row)`
  height: ${BAR_PLOT_HEIGHT}px;
`;

/** Repeats the spacing of `PerformanceCards`, so the figures appear where their placeholders are. */
export function PerformanceSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Card accessible role="progressbar" aria-label={t('common.loading')} paddingY="md">
        <Column paddingY="xs">
          <TextSkeleton variant="secondary" width="30%" />
          <TextSkeleton variant="title" width="50%" />
        </Column>
        <Column gap="xs">
          <Plot align="flex-end" justify="space-between" paddingY="md">
            {BAR_HEIGHTS.map(height => (
              <Skeleton key={height} width="11%" height={height} />
            ))}
          </Plot>
          <Column gap="xs" paddingY="sm">
            <TextSkeleton variant="label" width="65%" />
            <TextSkeleton variant="secondary" width="90%" />
          </Column>
          <Divider />
          <Column align="center" paddingY="xs">
            <TextSkeleton variant="label" width="25%" />
          </Column>
        </Column>
      </Card>
      <KeyFiguresCard />
    </>
  );
}
