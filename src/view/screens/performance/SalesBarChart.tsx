import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';
import type { Interval } from '../../../../domain/intervals';
import { Column, DividedList, Divider, Row, Sheet, Text, TextLink } from '../../../design-system';
import { useSaleCountFormatter } from '../../../hooks/sales/useSaleCountFormatter';
import { useFormatters } from '../../../hooks/useFormatters';
import type { SalesSummary } from '../../../services/api/schema.generated';
import { BAR_PLOT_HEIGHT, BarPlot } from './BarPlot';
import { LegendLabel } from './LegendLabel';
import { useChartLabels, type SeriesPoint } from './useChartLabels';

// The plot is drawn one layout pass later, once its width is known. A fixed height keeps the
// controls below it from moving at that moment.
const PlotArea = styled.View`
  height: ${BAR_PLOT_HEIGHT}px;
`;

function PointValues({
  point,
  interval,
}: {
  point: SeriesPoint;
  interval: Interval;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatMoney } = useFormatters();
  const formatSaleCount = useSaleCountFormatter();
  const { formatPointName } = useChartLabels(interval);

  return (
    <Column accessible gap="xs" paddingY="sm">
      <Text variant="label">{`${formatPointName(point)} · ${formatSaleCount(point.saleCount)}`}</Text>
      <Row wrap gap="xs">
        <LegendLabel
          color={colors.chartPrimary}
          label={`${t('sales.gross')} ${formatMoney(point.grossCents)}`}
        />
        <LegendLabel
          color={colors.chartSecondary}
          label={`${t('sales.net')} ${formatMoney(point.netCents)}`}
        />
      </Row>
    </Column>
  );
}

/** The chart's values as text. */
function SeriesListLink({ summary }: { summary: SalesSummary }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Row justify="center" paddingY="xs">
      <TextLink label={t('performance.showList')} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t(`performance.listTitle.${summary.interval}`)}
        closeLabel={t('common.close')}
        isHeightLimited
      >
        <DividedList>
          {summary.series.map(point => (
            <PointValues key={point.startDate} point={point} interval={summary.interval} />
          ))}
        </DividedList>
      </Sheet>
    </Row>
  );
}

export function SalesBarChart({ summary }: { summary: SalesSummary }): ReactElement {
  const { series, interval } = summary;
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState(series.length - 1);
  const selectedPoint = series[selectedIndex];

  return (
    <Column gap="xs">
      <PlotArea onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <BarPlot
            summary={summary}
            width={width}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
        )}
      </PlotArea>
      {selectedPoint && <PointValues point={selectedPoint} interval={interval} />}
      <Divider />
      <SeriesListLink summary={summary} />
    </Column>
  );
}
