import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from 'react-native-gifted-charts';
import styled, { useTheme } from 'styled-components/native';
import { Column, Row, Text, TYPOGRAPHY } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { SalesSummary } from '../../../services/api/schema.generated';
import { getChartAxis, type ChartAxis } from './getChartAxis';
import { LegendLabel } from './LegendLabel';

const PLOT_HEIGHT = 140;
const AXIS_WIDTH = 44;
const BAR_GAP = 2;
const BAR_WIDTH_RATIO = 0.32;

const DayLabels = styled(Row)`
  padding-left: ${AXIS_WIDTH}px;
`;

type Series = SalesSummary['series'];

function useAxisLabels({ stepCents, sectionCount }: ChartAxis): string[] {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const stepReais = stepCents / 100;

  function formatTick(reais: number): string {
    if (reais === 0 || stepReais < 1_000) {
      return formatInteger(reais);
    }
    return stepReais < 1_000_000
      ? t('performance.thousands', { value: formatInteger(reais / 1_000) })
      : t('performance.millions', { value: formatInteger(reais / 1_000_000) });
  }

  return Array.from({ length: sectionCount + 1 }, (_, index) => formatTick(index * stepReais));
}

function Plot({ series, width }: { series: Series; width: number }): ReactElement {
  const { colors } = useTheme();
  const axis = getChartAxis(Math.max(...series.map(day => day.grossCents)));
  const axisLabels = useAxisLabels(axis);
  const dayWidth = width / series.length;
  const barWidth = dayWidth * BAR_WIDTH_RATIO;
  const dayGap = dayWidth - 2 * barWidth - BAR_GAP;
  const bars = series.flatMap(day => [
    { value: day.grossCents, frontColor: colors.chartPrimary, spacing: BAR_GAP },
    { value: day.netCents, frontColor: colors.chartSecondary, spacing: dayGap },
  ]);

  return (
    <BarChart
      data={bars}
      width={width}
      height={PLOT_HEIGHT}
      barWidth={barWidth}
      barBorderTopLeftRadius={5}
      barBorderTopRightRadius={5}
      initialSpacing={dayGap / 2}
      endSpacing={0}
      maxValue={axis.stepCents * axis.sectionCount}
      noOfSections={axis.sectionCount}
      yAxisLabelTexts={axisLabels}
      yAxisLabelWidth={AXIS_WIDTH}
      yAxisTextStyle={{ ...TYPOGRAPHY.caption, color: colors.textSecondary }}
      yAxisThickness={0}
      xAxisColor={colors.divider}
      xAxisLabelsHeight={0}
      rulesColor={colors.divider}
      disablePress
      disableScroll
    />
  );
}

export function SalesBarChart({ series }: { series: Series }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatters();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const dayDescriptions = series.map(day =>
    t('performance.chartDay', {
      date: formatDate(day.startDate, 'dayMonth'),
      gross: formatMoney(day.grossCents),
      net: formatMoney(day.netCents),
    }),
  );

  return (
    <Column
      accessible
      role="img"
      aria-label={dayDescriptions.join('; ')}
      gap="md"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Column>
        {width > 0 && <Plot series={series} width={width - AXIS_WIDTH} />}
        <DayLabels>
          {series.map(day => (
            <Column key={day.startDate} flex>
              <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
                {formatDate(day.startDate, 'weekdayShort')}
              </Text>
            </Column>
          ))}
        </DayLabels>
      </Column>
      <Row gap="lg" justify="center">
        <LegendLabel color={colors.chartPrimary} label={t('sales.gross')} />
        <LegendLabel color={colors.chartSecondary} label={t('sales.net')} />
      </Row>
    </Column>
  );
}
